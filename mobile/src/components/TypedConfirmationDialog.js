import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { TextField } from './TextField';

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
  const confirmationWord = t('common.confirmationWord');
  return (
    <Dialog
      icon="trash-outline"
      isDestructive
      title={title}
      message={message}
      onClose={() => !isPending && onClose()}
    >
      <TextField
        label={t('common.typeToConfirm', { word: confirmationWord })}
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
        disabled={typedText.normalize('NFC').trim().toUpperCase() !== confirmationWord}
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
