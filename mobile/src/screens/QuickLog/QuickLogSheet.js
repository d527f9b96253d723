import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { TimeChips } from '../../components/TimeChips';
import { getLogWindow } from '../../domain/logTime';
import { NOW_CHOICE } from '../../domain/timeChoice';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useLatestEntriesByChildId } from '../../hooks/useRecords';
import { useShortName } from '../../hooks/useShortName';
import { QuickLogHeading } from './QuickLogHeading';
import { QuickLogTiles } from './QuickLogTiles';

export function QuickLogSheet({ childList }) {
  const { t } = useTranslation();
  const getShortName = useShortName();
  const latestByChildId = useLatestEntriesByChildId(childList.map(({ id }) => id));
  const [timeChoice, setTimeChoice] = useState(NOW_CHOICE);
  if (!childList.every(({ id }) => latestByChildId[id])) return null;

  const subjects = childList.map((child) => ({ child, ...latestByChildId[child.id] }));
  const title =
    childList.length === 1
      ? t('log.title', { name: getShortName(childList[0]) })
      : t('log.titleSeveral', { count: childList.length });
  return (
    <Sheet label={title} onClose={closeLogSheet}>
      <QuickLogHeading title={title} childList={childList} />
      <TimeChips choice={timeChoice} getWindow={getLogWindow} onChange={setTimeChoice} />
      <QuickLogTiles subjects={subjects} timeChoice={timeChoice} />
    </Sheet>
  );
}
