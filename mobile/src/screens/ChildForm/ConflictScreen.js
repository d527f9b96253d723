import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FieldMessage } from '../../components/FieldMessage';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ConflictField } from './ConflictField';

/**
 * Shows both values of each conflicting field. Only "Keep both" is ever preselected, as it is the
 * one choice that drops nobody's change. `onSave` gets the chosen value by field.
 */
export function ConflictScreen({ conflicts, mutation, onSave, onBack }) {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  useAnnouncement(t('child.conflict.message'));
  const { backButton } = useAdapters();
  useEffect(() => backButton.addListener(onBack), [backButton, onBack]);

  const getChoice = ({ field, both }) => choices[field] ?? (both === undefined ? null : 'both');
  const isComplete = conflicts.every(getChoice);

  function saveChoices() {
    setIsSubmitted(true);
    if (!isComplete) return;
    onSave(Object.fromEntries(conflicts.map((item) => [item.field, item[getChoice(item)]])));
  }

  const headingButton = <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />;
  const footer = (
    <>
      {isSubmitted && !isComplete && <FieldMessage error={t('child.form.invalid')} />}
      <ErrorNotice error={mutation.error} />
      <Button label={t('common.save')} isLoading={mutation.isPending} onPress={saveChoices} />
    </>
  );
  return (
    <Screen
      header={<Heading leading={headingButton} title={t('child.conflict.title')} />}
      footer={footer}
    >
      <Notice icon="git-compare-outline" message={t('child.conflict.message')} />
      {conflicts.map((conflict) => (
        <ConflictField
          key={conflict.field}
          conflict={conflict}
          selectedChoice={getChoice(conflict)}
          error={isSubmitted && !getChoice(conflict) ? t('child.conflict.choiceRequired') : null}
          onSelect={(choice) => setChoices({ ...choices, [conflict.field]: choice })}
        />
      ))}
    </Screen>
  );
}
