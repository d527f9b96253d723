import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormTextField } from '../../components/FormTextField';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { PillGroup } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { showToast } from '../../components/Toast';
import { getShiftRange } from '../../domain/totals';
import { useCareActions } from '../../hooks/useCareActions';
import { useCircles } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useLocalSave } from '../../hooks/useLocalSave';
import { useNow, useToday } from '../../hooks/useNow';
import { usePreferences } from '../../hooks/usePreferences';
import { useLatestEntries } from '../../hooks/useRecords';
import { useShortName } from '../../hooks/useShortName';
import { showToday } from '../../hooks/useShownDay';
import { createTextSchema } from '../../i18n/createTextSchema';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { ShiftSummary } from './ShiftSummary';
import { SummaryPending } from './SummaryPending';
import { useShiftEntries } from './useShiftEntries';

function RunningSummary({ child, shift, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The query's range ends at midnight, so that it doesn't change with every tick.
  const queryRange = { start: shift.startedAt, end: useToday().end };
  const { entries, query } = useShiftEntries(child.id, queryRange);
  const openSleep = useLatestEntries(child.id).data?.openSleep;
  if (!entries) return <SummaryPending query={query} />;
  return (
    <ShiftSummary
      child={child}
      entries={entries}
      range={getShiftRange({ startedAt: shift.startedAt, endedAt: now })}
      now={now}
      openSleepText={
        openSleep &&
        t('care.end.stillAsleep', { time: format.formatDayTime(openSleep.occurredAt, now) })
      }
    />
  );
}

function HandoffForm({ navigation, shift, childList }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isCompact = useIsCompact();
  const getShortName = useShortName();
  const save = useLocalSave({ isSingleUse: true });
  const { handOff } = useCareActions();
  const [childId, setChildId] = useState(usePreferences.getState().selectedChildId);
  const child = childList.find(({ id }) => id === childId) ?? childList[0];

  const noteSchema = createTextSchema(t, { maxLength: limits.noteMaxLength });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: Object.fromEntries(shift.childIds.map((id) => [id, ''])),
    resolver: zodResolver(z.record(z.string(), noteSchema)),
    mode: 'onChange',
  });
  const notes = useWatch({ control });
  const markSaved = useDiscardGuard(formState.isDirty);

  const submit = handleSubmit(
    (values) =>
      save(async () => {
        await handOff(shift, values);
        markSaved();
        showToday();
        navigation.goBack();
        showToast({ message: t('care.end.done') });
      }),
    (errors) => setChildId(Object.keys(errors)[0]),
  );

  const subtitle = format.joinDetails([
    format.formatTimeRange(shift.startedAt, now, now),
    childList.length > 1 && t('care.end.childCount', { count: childList.length }),
  ]);
  // A stacked summary fills a small screen, and would hide the note field below it.
  const summary = <RunningSummary child={child} shift={shift} now={now} />;
  return (
    <Screen
      header={<StackHeading title={t('care.end.title')} subtitle={subtitle} />}
      footer={<Button label={t('care.handOff')} onPress={submit} />}
    >
      {childList.length > 1 && (
        <PillGroup
          label={t('today.switchChild')}
          options={childList.map((option) => ({
            value: option.id,
            label: getShortName(option),
            icon: notes[option.id] ? 'checkmark' : undefined,
          }))}
          value={child.id}
          onChange={setChildId}
        />
      )}
      {!isCompact && summary}
      <FormTextField
        key={child.id}
        control={control}
        name={child.id}
        label={t('care.end.note', { name: getShortName(child) })}
        placeholder={t('care.end.notePlaceholder')}
        multiline
      />
      {isCompact && summary}
    </Screen>
  );
}

export function EndShiftScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { children, shifts } = useCircles().data;
  // Kept from the opening: the notes must survive an owner ending the shift in the meantime.
  const [shift] = useState(() =>
    shifts.find(({ clientId }) => clientId === route.params.shiftClientId),
  );

  if (!shift) {
    return (
      <Screen header={<StackHeading title={t('care.end.title')} />}>
        <EmptyState icon="checkmark-done" title={t('care.end.alreadyEnded')} />
      </Screen>
    );
  }
  const childList = children.filter(({ id }) => shift.childIds.includes(id));
  if (childList.length === 0) return <NoAccessScreen />;
  return <HandoffForm navigation={navigation} shift={shift} childList={childList} />;
}
