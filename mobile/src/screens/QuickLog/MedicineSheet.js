import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SafetyBanner } from '../../components/SafetyBanner';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TapGuard } from '../../components/TapGuard';
import { shiftDay } from '../../domain/days';
import { resolveTimeChoice } from '../../domain/timeChoice';
import { useAuthorName } from '../../hooks/useCircles';
import { useEntryLogging } from '../../hooks/useEntryLogging';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import { closeLogSheet, openNewEntry } from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { useChildSync, useLastDoses } from '../../hooks/useRecords';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles, entryIcons } from '../../theme';
import { listMedicines } from './listMedicines';

const OTHER_DOSE_DAY_COUNT = 2;

export function MedicineSheet({ child, timeChoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const getAuthorName = useAuthorName();
  const name = useShortName()(child);
  const save = useLocalSave({ isSingleUse: true });
  const { logEntries } = useEntryLogging();
  const { data: lastDoses } = useLastDoses(child.id);
  const { data: childSync } = useChildSync(child.id);
  if (!lastDoses || !childSync) return null;

  const otherSince = shiftDay(now, -OTHER_DOSE_DAY_COUNT);
  const { listed, otherDoses } = listMedicines(child.medications, lastDoses, otherSince);
  const title = t('log.med.title', { name });
  const syncText = childSync.lastSyncedAt
    ? t('log.med.syncedAt', { time: format.formatDayTime(childSync.lastSyncedAt, now) })
    : t('log.med.neverSynced');

  const describeDose = (lastDose) => {
    if (!lastDose) return t('log.med.noDose');
    const values = {
      time: format.formatDayTime(lastDose.givenAt, now),
      author: getAuthorName(lastDose.record),
    };
    return format.joinDetails([
      t(lastDose.isAtHome ? 'log.med.lastGivenAtHome' : 'log.med.lastGiven', values),
      lastDose.dose,
    ]);
  };
  const logDose = (medicine) =>
    save(async () => {
      const data = { name: medicine.name, dose: medicine.dose };
      await logEntries([{ childId: child.id, type: 'med', data }], timeChoice);
      closeLogSheet();
    });

  return (
    <Sheet label={title} onClose={closeLogSheet}>
      <Heading
        variant="sheetTitle"
        title={title}
        subtitle={syncText}
        leading={<IconTile icon={entryIcons.med} color="med" />}
      />
      <SafetyBanner child={child} />
      {child.allergies.length === 0 && <Notice color="note" message={t('common.noAllergies')} />}
      {timeChoice.minutesAgo !== 0 && (
        <Notice
          icon="time-outline"
          message={t('log.med.savesAt', {
            time: format.formatDayTime(resolveTimeChoice(timeChoice, now), now),
          })}
        />
      )}
      {listed.map((medicine, index) => (
        <Card key={index} isPadded={false} style={styles.card} onPress={() => logDose(medicine)}>
          <Row
            title={format.formatMedicine(medicine)}
            subtitle={describeDose(medicine.lastDose)}
            trailing={<Icon name="add-circle" color="med" size="xl" />}
          />
        </Card>
      ))}
      {listed.length === 0 && (
        <Notice color="med" icon={entryIcons.med} message={t('log.med.emptyList', { name })} />
      )}
      {otherDoses.length > 0 && (
        <Section title={t('log.med.otherDoses')}>
          {otherDoses.map((dose) => (
            <Row key={dose.key} title={dose.name} subtitle={describeDose(dose)} />
          ))}
        </Section>
      )}
      <Button
        variant={listed.length > 0 ? 'text' : 'primary'}
        label={listed.length > 0 ? t('log.med.somethingElse') : t('log.med.typeOne')}
        onPress={() => openNewEntry(child.id, 'med', timeChoice)}
      />
      {/* The rows slide in where the Med tile was, and one tap on a row saves a dose. */}
      <TapGuard resetKey={child.id} />
    </Sheet>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
