import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerMutation } from '../hooks/useServer';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { TextField } from './TextField';

/** Deletes the child or circle at the API `path`, once the user has typed a word to confirm. */
export function EraseDialog({ title, message, confirmLabel, path, onErased, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { mutateAsync, isPending, error } = useServerMutation((api) => api.delete(path), {
    isRemovingChildren: true,
  });
  const word = t('rooms.erase.word');
  // The callbacks of `mutate` don't run after an unmount, which the deletion itself can cause.
  const eraseResource = () => mutateAsync().then(onErased, () => {});

  return (
    <Dialog icon="trash-outline" isDestructive title={title} message={message} onClose={onClose}>
      <TextField
        label={t('rooms.erase.prompt', { word })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={confirmLabel}
        disabled={text.trim().toUpperCase() !== word}
        isLoading={isPending}
        onPress={eraseResource}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
