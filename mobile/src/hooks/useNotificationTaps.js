import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/AdaptersContext';
import { showToast } from '../components/Toast';
import { useCircles } from './useCircles';
import { useOpenChild } from './useSelectedChild';

/** Opens the child of a tapped notification. It needs a mounted navigator above it. */
export function useNotificationTaps() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const { children } = useCircles().data;
  const openChild = useOpenChild();

  const handleTap = useEffectEvent((childId) => {
    if (children.some(({ id }) => id === childId)) openChild(childId);
    else showToast({ message: t('errors.no_access'), isError: true });
  });
  useEffect(() => notifications.subscribeToTaps((childId) => handleTap(childId)), [notifications]);
}
