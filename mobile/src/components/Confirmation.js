import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { Button } from './Button';
import { Dialog } from './Dialog';

const useConfirmation = create(() => ({ request: null }));

/** Closes the open question, if there is one, with the answer no. */
export function cancelConfirmation() {
  useConfirmation.getState().request?.resolve(false);
  useConfirmation.setState({ request: null });
}

/**
 * Asks a yes-or-no question in a Dialog.
 * @param {{ title: string, message?: string, icon?: string, confirmLabel: string,
 *   cancelLabel?: string, isDestructive?: boolean }} question
 * @returns {Promise<boolean>}
 */
export function askConfirmation(question) {
  cancelConfirmation();
  return new Promise((resolve) => useConfirmation.setState({ request: { question, resolve } }));
}

export function askToDiscardChanges(t) {
  return askConfirmation({
    icon: 'create-outline',
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useConfirmation((state) => state.request);
  if (!request) return null;

  const { confirmLabel, cancelLabel = t('common.cancel'), ...dialogProps } = request.question;
  const sendAnswer = (isConfirmed) => {
    useConfirmation.setState({ request: null });
    request.resolve(isConfirmed);
  };
  return (
    <Dialog {...dialogProps} onClose={() => sendAnswer(false)}>
      <Button
        variant={dialogProps.isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={() => sendAnswer(true)}
      />
      <Button variant="secondary" label={cancelLabel} onPress={() => sendAnswer(false)} />
    </Dialog>
  );
}
