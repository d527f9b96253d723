import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { selectEntries } from '../../domain/totals';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { openEntryDetail } from '../../hooks/useLogSheet';
import { getEntryIcon } from '../../theme';

/** Every author's entries in a shift's `range`, newest first. */
export function ShiftEntries({ entries, range, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const shiftEntries = selectEntries(entries, range, now);
  if (shiftEntries.length === 0) return null;
  return (
    <Section title={t('care.handoff.entries')}>
      <RowGroup role="group" aria-label={t('care.handoff.entries')}>
        {shiftEntries.map((entry) => {
          const { title, detail, text } = format.describeEntry(entry, now);
          return (
            <Row
              key={entry.clientId}
              icon={getEntryIcon(entry)}
              iconColor={entry.type}
              title={title}
              subtitle={format.joinDetails([text, detail, getAuthorName(entry)])}
              value={format.formatDayTime(entry.occurredAt, now)}
              trailing={null}
              onPress={() => openEntryDetail(entry)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
