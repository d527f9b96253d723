import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { TextField } from '../../components/TextField';
import { useFormat } from '../../hooks/useFormat';

const CONFIRMATION_WORD = 'DELETE';

export function DeletionDialog({ deletedCircleNames, isDeleting, error, onConfirm, onClose }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const [typedText, setTypedText] = useState('');
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;
  const message =
    deletedCircleNames.length > 0
      ? t('settings.deletion.confirmMessageWithCircles', {
          circles: formatList(deletedCircleNames),
        })
      : t('settings.deletion.confirmMessage');

  return (
    <Dialog
      icon="trash-outline"
      isDestructive
      title={t('settings.deletion.confirmTitle')}
      message={message}
      onClose={() => !isDeleting && onClose()}
    >
      <TextField
        label={t('settings.deletion.confirmLabel', { word: CONFIRMATION_WORD })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t('settings.deletion.confirm')}
        disabled={!isConfirmed}
        isLoading={isDeleting}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={isDeleting}
        onPress={onClose}
      />
    </Dialog>
  );
}
