import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/Confirmation';
import { showErrorToast, showToast } from '../../components/Toast';
import { useUndoImport } from '../../hooks/useImports';

/** `requestUndo({id, entryCount})` asks first, and resolves to whether the import was undone. */
export function useConfirmedUndo() {
  const { t } = useTranslation();
  const undoImport = useUndoImport();

  async function requestUndo({ id, entryCount }) {
    const isConfirmed = await askConfirmation({
      icon: 'arrow-undo-outline',
      title: t('imports.undo.title'),
      message: t('imports.undo.message', { count: entryCount }),
      confirmLabel: t('imports.undo.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await undoImport.mutateAsync(id);
      showToast({ message: t('imports.undo.done') });
      return true;
    } catch (error) {
      showErrorToast(t, error);
      return false;
    }
  }

  return { requestUndo, isUndoing: undoImport.isPending };
}
