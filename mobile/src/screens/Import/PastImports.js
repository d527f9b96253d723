import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useFormat';
import { useImports } from '../../hooks/useImports';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatDateRange } from './formatDateRange';
import { getTimeZoneLabel } from './timeZones';
import { useConfirmedUndo } from './useConfirmedUndo';

export function PastImports({ childId, isOffline }) {
  const { t } = useTranslation();
  const { data: imports = [], isError, refetch } = useImports(childId);

  if (imports.length > 0) {
    return (
      <Section title={t('imports.past.title')}>
        <RowGroup>
          {imports.map((pastImport) => (
            <PastImportRow key={pastImport.id} pastImport={pastImport} />
          ))}
        </RowGroup>
      </Section>
    );
  }
  if (!isError || isOffline) return null;
  const retryButton = (
    <Button isCompact variant="text" label={t('common.tryAgain')} onPress={() => refetch()} />
  );
  return <Notice message={t('imports.past.loadFailed')} action={retryButton} />;
}

function PastImportRow({ pastImport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isCompact = useIsCompact();
  const { requestUndo, isUndoing } = useConfirmedUndo();
  const { fileName, source, entryCount, createdAt, timeZone } = pastImport;

  const details = [
    t('imports.past.summary', { count: entryCount, source: t(`imports.source.${source}`) }),
    formatDateRange(t, format, pastImport),
    format.joinDetails([
      t('imports.past.importedOn', { date: format.formatDate(Date.parse(createdAt)) }),
      timeZone && getTimeZoneLabel(timeZone),
    ]),
  ];
  const undoButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('common.undo')}
      aria-label={t('imports.past.undoLabel', { fileName })}
      isLoading={isUndoing}
      onPress={() => requestUndo(pastImport)}
    />
  );
  return (
    <Row
      icon={isCompact ? undefined : 'document-text-outline'}
      title={fileName}
      subtitle={details.join('\n')}
      trailing={undoButton}
    />
  );
}
