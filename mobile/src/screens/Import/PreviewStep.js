import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ImportFrame } from './ImportFrame';
import { getAnswerLabel } from './questions';
import { SkippedRows } from './SkippedRows';
import { SummaryCard } from './SummaryCard';
import { TimeZonePicker } from './TimeZonePicker';
import { getTimeZoneLabel } from './timeZones';
import { TypeCounts } from './TypeCounts';

const ANSWER_ICONS = {
  sourceChildName: 'person-outline',
  unit: 'beaker-outline',
  dateOrder: 'calendar-outline',
};

export function PreviewStep({ child, flow }) {
  const { t } = useTranslation();
  const [isPickingTimeZone, setIsPickingTimeZone] = useState(false);
  const { file, summary, answers } = flow;
  const { duplicateCount, otherChildRowCount } = summary;

  if (isPickingTimeZone) {
    return (
      <TimeZonePicker
        selectedName={answers.timeZone}
        onSelect={(timeZone) => flow.submitAnswers({ timeZone })}
        onClose={() => setIsPickingTimeZone(false)}
      />
    );
  }
  return (
    <ImportFrame child={child} footer={<PreviewActions flow={flow} />}>
      <SummaryCard fileName={file.name} summary={summary} />
      <AnswerRows flow={flow} onPickTimeZone={() => setIsPickingTimeZone(true)} />
      <TypeCounts countsByType={summary.countsByType} />
      {duplicateCount > 0 && (
        <Notice
          icon="checkmark-done-outline"
          message={t('imports.preview.duplicates', { count: duplicateCount })}
        />
      )}
      {otherChildRowCount > 0 && (
        <Notice
          icon="people-outline"
          message={t('imports.preview.otherChild', { count: otherChildRowCount })}
        />
      )}
      <SkippedRows rows={summary.skippedRows} />
    </ImportFrame>
  );
}

function AnswerRows({ flow, onPickTimeZone }) {
  const { t } = useTranslation();
  const { summary, questions, answers } = flow;
  const questionNames = Object.keys(questions);
  if (!summary.usesTimeZone && questionNames.length === 0) return null;

  return (
    <RowGroup>
      {summary.usesTimeZone && (
        <Row
          icon="globe-outline"
          title={t('imports.answers.timeZone')}
          value={getTimeZoneLabel(answers.timeZone)}
          onPress={onPickTimeZone}
        />
      )}
      {questionNames.map((name) => (
        <Row
          key={name}
          icon={ANSWER_ICONS[name]}
          title={t(`imports.answers.${name}`)}
          value={getAnswerLabel(t, name, answers[name])}
          onPress={flow.editAnswers}
        />
      ))}
    </RowGroup>
  );
}

function PreviewActions({ flow }) {
  const { t } = useTranslation();
  const { entryCount } = flow.summary;
  // The server may have finished an import whose reply was lost.
  const isInterrupted = flow.isImportError && isConnectionError(flow.error);

  return (
    <>
      {isInterrupted ? (
        <Notice
          role="alert"
          icon="cloud-offline-outline"
          color="safety"
          message={t('imports.interrupted')}
        />
      ) : (
        <ErrorNotice error={flow.error} />
      )}
      {entryCount > 0 ? (
        <Button
          label={t('imports.preview.confirm', { count: entryCount })}
          onPress={flow.confirmImport}
        />
      ) : (
        <Button label={t('imports.chooseAnotherFile')} onPress={flow.pickFile} />
      )}
      <Button variant="text" label={t('common.cancel')} onPress={flow.restart} />
    </>
  );
}
