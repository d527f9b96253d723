import { useTranslation } from 'react-i18next';

import { ChildPickerSheet } from '../../components/ChildPickerSheet';
import { canLog } from '../../domain/permissions';
import { closeLogSheet, openQuickLog } from '../../hooks/useLogSheet';
import { useActiveChildren } from '../../hooks/useSelectedChild';

export function ChildChoiceSheet() {
  const { t } = useTranslation();
  return (
    <ChildPickerSheet
      title={t('log.whichChild')}
      options={useActiveChildren().filter(canLog)}
      onSelect={(child) => openQuickLog([child.id])}
      onClose={closeLogSheet}
    />
  );
}
