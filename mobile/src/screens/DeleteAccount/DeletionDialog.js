import { useTranslation } from 'react-i18next';

import { TypedConfirmationDialog } from '../../components/TypedConfirmationDialog';
import { useFormat } from '../../hooks/useFormat';

export function DeletionDialog({ deletedCircleNames, isDeleting, error, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const message =
    deletedCircleNames.length > 0
      ? t('settings.deletion.confirmMessageWithCircles', {
          circles: formatList(deletedCircleNames),
        })
      : t('settings.deletion.confirmMessage');

  return (
    <TypedConfirmationDialog
      title={t('settings.deletion.confirmTitle')}
      message={message}
      confirmLabel={t('settings.deletion.confirm')}
      isPending={isDeleting}
      error={error}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
