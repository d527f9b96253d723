import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { NoAccessScreen } from '../../components/NoAccessScreen';
import { isOwner } from '../../domain/permissions';
import { useChild } from '../../hooks/useCircles';
import { ImportFrame } from './ImportFrame';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { RefusedStep } from './RefusedStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { UploadStep } from './UploadStep';
import { useImportFlow } from './useImportFlow';

const STEP_COMPONENTS = {
  start: StartStep,
  questions: QuestionsStep,
  preview: PreviewStep,
  refused: RefusedStep,
  result: ResultStep,
};

export function ImportScreen({ route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const child = useChild(childId);
  const flow = useImportFlow(childId);

  if (!child) return <NoAccessScreen />;
  if (!isOwner(child)) {
    return (
      <ImportFrame child={child}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('imports.ownersOnlyTitle')}
          message={t('imports.ownersOnlyMessage')}
        />
      </ImportFrame>
    );
  }
  const Step = flow.upload ? UploadStep : STEP_COMPONENTS[flow.step];
  return <Step child={child} flow={flow} />;
}
