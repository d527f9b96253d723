import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../components/Confirmation';
import { showErrorToast, showToast } from '../components/Toast';
import { useServerMutation } from './useServer';
import { useShortName } from './useShortName';

/** Archives or restores `child`, and reports the outcome in a toast. */
export function useArchiveChild(child) {
  const { t } = useTranslation();
  const name = useShortName()(child);
  const { mutateAsync, isPending } = useServerMutation((api, action) =>
    api.post(`/children/${child.id}/${action}`),
  );

  const sendAction = (action, message) =>
    mutateAsync(action).then(
      () => showToast({ message }),
      (error) => showErrorToast(t, error),
    );

  async function archiveChild() {
    const isConfirmed = await askConfirmation({
      icon: 'archive-outline',
      title: t('child.archive.title', { name }),
      message: t('child.archive.message'),
      confirmLabel: t('child.archive.action'),
    });
    if (isConfirmed) await sendAction('archive', t('child.archive.done', { name }));
  }

  const restoreChild = () => sendAction('restore', t('child.archive.restored', { name }));

  return { archiveChild, restoreChild, isPending };
}
