import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { closeLogSheet } from '../../hooks/useLogSheet';
import { useNow } from '../../hooks/useNow';
import { EntryHeading } from './EntryHeading';

/** The whole of an entry, for a user who can't edit it. */
export function EntryViewSheet({ child, entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const getAuthorName = useAuthorName();
  const { title, detail, text } = format.describeEntry(entry, now);
  return (
    <Sheet label={title} onClose={closeLogSheet}>
      <EntryHeading type={entry.type} child={child} title={title} subtitle={detail} badge={null} />
      {text && (
        <Card>
          <Typography selectable>{text}</Typography>
        </Card>
      )}
      <RowGroup>
        <Row title={t('log.time.when')} value={format.formatDayTime(entry.occurredAt, now)} />
        <Row
          title={entry.importId ? t('log.view.importedFrom') : t('log.view.loggedBy')}
          value={getAuthorName(entry)}
        />
      </RowGroup>
      <Button variant="secondary" label={t('common.done')} onPress={closeLogSheet} />
    </Sheet>
  );
}
