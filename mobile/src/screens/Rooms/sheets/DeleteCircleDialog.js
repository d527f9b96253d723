import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDialog } from '../../../components/EraseDialog';
import { showToast } from '../../../components/Toast';
import { useCircles } from '../../../hooks/useCircles';

export function DeleteCircleDialog({ circle: { id, name }, onClose }) {
  const { t } = useTranslation();
  const { children } = useCircles().data;
  const [count] = useState(children.filter((child) => child.circleId === id).length);
  return (
    <EraseDialog
      title={t('rooms.circle.deleteTitle', { name })}
      message={
        count > 0
          ? t('rooms.circle.deleteMessage', { count })
          : t('rooms.circle.deleteEmptyMessage')
      }
      confirmLabel={t('rooms.circle.delete')}
      path={`/circles/${id}`}
      onErased={() => {
        onClose();
        showToast({ message: t('rooms.circle.deleted', { name }) });
      }}
      onClose={onClose}
    />
  );
}
