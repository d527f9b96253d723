import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { TextField } from './TextField';

const CONFIRMATION_WORD = 'DELETE';

/** Confirms an action that can't be undone, by having the user type a word. */
export function TypedConfirmationDialog({
  title,
  message,
  confirmLabel,
  isPending,
  error,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  return (
    <Dialog
      icon="trash-outline"
      isDestructive
      title={title}
      message={message}
      onClose={() => !isPending && onClose()}
    >
      <TextField
        label={t('common.typeToConfirm', { word: CONFIRMATION_WORD })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={confirmLabel}
        disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}
