import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChildChecklist } from '../../components/ChildChecklist';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { canLog } from '../../domain/permissions';
import { useCareActions } from '../../hooks/useCareActions';
import { useCircles } from '../../hooks/useCircles';
import { useLocalSave } from '../../hooks/useLocalSave';
import { useActiveChildren } from '../../hooks/useSelectedChild';

export function StartShiftScreen({ navigation, route }) {
  const { t } = useTranslation();
  const save = useLocalSave({ isSingleUse: true });
  const { startShift } = useCareActions();
  const { circles, rooms, shifts, user } = useCircles().data;
  const loggableChildren = useActiveChildren().filter(canLog);
  // Fixed on opening, so that the list holds still while the screen slides away after the start.
  const [onShiftIds] = useState(() =>
    shifts.filter((shift) => shift.userId === user.id).flatMap((shift) => shift.childIds),
  );
  const options = loggableChildren.filter(({ id }) => !onShiftIds.includes(id));
  const optionIds = options.map(({ id }) => id);
  const [chosenIds, setChosenIds] = useState(route.params?.childIds ?? optionIds);
  const selectedIds = chosenIds.filter((id) => optionIds.includes(id));
  const isAllSelected = selectedIds.length === options.length;
  const header = <StackHeading title={t('care.start.title')} />;

  if (options.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="checkmark-done" title={t('care.start.noneLeft')} />
      </Screen>
    );
  }

  const getRoomOrCircleName = (child) =>
    rooms.find(({ id }) => id === child.roomId)?.name ??
    (circles.length > 1 ? circles.find(({ id }) => id === child.circleId).name : undefined);
  const submit = () =>
    save(async () => {
      await startShift(selectedIds);
      navigation.goBack();
      showToast({ message: t('care.start.done') });
    });

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('care.start.submit')}
          disabled={selectedIds.length === 0}
          onPress={submit}
        />
      }
    >
      <Typography color="textSecondary">{t('care.start.message')}</Typography>
      <ChildChecklist
        options={options}
        selectedIds={selectedIds}
        onChange={setChosenIds}
        getSubtitle={getRoomOrCircleName}
      >
        {options.length > 2 && (
          <ChoiceRow
            role="checkbox"
            icon="checkmark-done"
            title={t('care.start.everyone')}
            isSelected={isAllSelected}
            onPress={() => setChosenIds(isAllSelected ? [] : optionIds)}
          />
        )}
      </ChildChecklist>
    </Screen>
  );
}
