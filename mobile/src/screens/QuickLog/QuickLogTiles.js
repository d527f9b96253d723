import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { getDefaultData } from '../../domain/entryDefaults';
import { isStaleSleep } from '../../domain/sleep';
import { useEntryLogging } from '../../hooks/useEntryLogging';
import { useFormat } from '../../hooks/useFormat';
import { useLocalSave } from '../../hooks/useLocalSave';
import {
  closeLogSheet,
  openEntryDetail,
  openMedicineList,
  openNewEntry,
} from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { createUseStyles, getEntryIcon } from '../../theme';
import { LogTile } from './LogTile';
import { useSleepStart } from './useSleepStart';

/** `subjects` has one item for each child: the `child` with its latest entries. */
export function QuickLogTiles({ subjects, timeChoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const save = useLocalSave({ isSingleUse: true });
  const { logEntries, logSleepEnds } = useEntryLogging();
  const { confirmSleepStart, startSleeps } = useSleepStart();

  const isSingle = subjects.length === 1;
  const childId = subjects[0].child.id;
  // With several children there is no form to ask when a stale sleep ended.
  const sleeps = subjects
    .map(({ openSleep }) => openSleep)
    .filter((sleep) => sleep && (isSingle || !isStaleSleep(sleep, now)));
  const awakeSubjects = subjects.filter(({ child }) =>
    sleeps.every((sleep) => sleep.childId !== child.id),
  );

  const saveAndClose = (write) =>
    save(async () => {
      await write();
      closeLogSheet();
    });
  const createDrafts = (type) =>
    subjects.map(({ child, lastFeed }) => ({
      childId: child.id,
      type,
      data: getDefaultData(type, lastFeed),
    }));
  const startSleep = async (startingSubjects) => {
    if (await confirmSleepStart(startingSubjects)) {
      await saveAndClose(() => startSleeps(startingSubjects, timeChoice));
    }
  };
  const endSleep = () =>
    isStaleSleep(sleeps[0], now)
      ? openEntryDetail(sleeps[0], { isEnding: true })
      : saveAndClose(() => logSleepEnds(sleeps, timeChoice));

  const renderTile = (type, detail, onPress, icon) => (
    <LogTile
      type={type}
      icon={icon}
      title={t(`entry.type.${type}`)}
      detail={detail}
      onPress={onPress}
    />
  );
  const renderDefaultTile = (type, detail) => {
    const drafts = createDrafts(type);
    const saveDrafts = () => saveAndClose(() => logEntries(drafts, timeChoice));
    return renderTile(type, detail, saveDrafts, isSingle ? getEntryIcon(drafts[0]) : undefined);
  };

  const feedKinds = [...new Set(createDrafts('feed').map(({ data }) => data.kind))];
  const feedDetail =
    feedKinds.length === 1 ? t(`entry.feedKind.${feedKinds[0]}`) : t('log.tile.lastKinds');
  const diaperTile = renderDefaultTile('diaper', t('entry.diaperShort.wet'));
  const startDetail = isSingle
    ? t('log.tile.start')
    : t('log.tile.startSeveral', { count: awakeSubjects.length });
  const getEndDetail = () =>
    isSingle
      ? t('log.tile.end', { duration: format.formatElapsed(now - sleeps[0].occurredAt) })
      : t('log.tile.endSeveral', { count: sleeps.length });

  return (
    <>
      <View style={styles.grid}>
        {renderDefaultTile('mood', t(`entry.mood.${getDefaultData('mood').level}`))}
        {isSingle &&
          renderTile('med', t('log.tile.choose'), () => openMedicineList(childId, timeChoice))}
        {isSingle &&
          renderTile('note', t('log.tile.write'), () => openNewEntry(childId, 'note', timeChoice))}
        {renderDefaultTile('feed', feedDetail)}
        {/* Several children can need both sleep tiles, which then share the last row. */}
        {!isSingle && diaperTile}
        {awakeSubjects.length > 0 &&
          renderTile('sleep', startDetail, () => startSleep(awakeSubjects))}
        {sleeps.length > 0 && renderTile('sleep', getEndDetail(), endSleep)}
        {isSingle && diaperTile}
      </View>
      {isSingle && (
        <View style={styles.links}>
          <Button
            isCompact
            variant="text"
            label={t('log.addFinishedSleep')}
            onPress={() => openNewEntry(childId, 'sleep')}
          />
          {sleeps.length > 0 && (
            <Button
              isCompact
              variant="text"
              label={t('log.startNewSleep')}
              onPress={() => startSleep(subjects)}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
}));
