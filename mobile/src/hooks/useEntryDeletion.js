import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../components/Confirmation';
import { showToast } from '../components/Toast';
import { getNow } from '../sync/clock';
import { useEntryActions } from './useEntryActions';
import { useFormat } from './useFormat';
import { useLocalSave } from './useLocalSave';

/** Returns a function that asks, deletes `entry`, and then calls `onDeleted`. */
export function useEntryDeletion() {
  const { t } = useTranslation();
  const format = useFormat();
  const { deleteEntries } = useEntryActions();
  const save = useLocalSave();

  return async function requestDeletion(entry, onDeleted) {
    const now = getNow();
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: t('log.delete.title'),
      message: format.joinDetails([
        format.describeEntry(entry, now).title,
        format.formatDayTime(entry.occurredAt, now),
      ]),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await save(async () => {
      await deleteEntries([entry]);
      onDeleted?.();
      showToast({ message: t('log.delete.done') });
    });
  };
}
