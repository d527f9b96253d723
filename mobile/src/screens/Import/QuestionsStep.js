import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Typography } from '../../components/Typography';
import { useFormat } from '../../hooks/useFormat';
import { useShortName } from '../../hooks/useShortName';
import { createUseStyles } from '../../theme';
import { ImportFrame } from './ImportFrame';
import { getAnswerLabel, parseAmbiguousDate } from './questions';

export function QuestionsStep({ child, flow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const getShortName = useShortName();
  const { file, questions, answers } = flow;

  const footer = (
    <>
      <ErrorNotice error={flow.error} />
      <Button
        label={t('imports.questions.showPreview')}
        disabled={Object.keys(questions).some((name) => !answers[name])}
        onPress={() => flow.submitAnswers(answers)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={flow.restart} />
    </>
  );
  return (
    <ImportFrame child={child} footer={footer}>
      <RowGroup>
        <Row
          icon="document-text-outline"
          title={file.name}
          subtitle={t('imports.questions.intro')}
        />
      </RowGroup>
      {Object.entries(questions).map(([name, { choices, date }]) => {
        const question = t(`imports.questions.${name}`, { name: getShortName(child), date });
        return (
          <View key={name} style={styles.question}>
            <Typography variant="cardTitle" role="heading">
              {question}
            </Typography>
            <RowGroup role="radiogroup" aria-label={question}>
              {choices.map((choice) => (
                <ChoiceRow
                  key={choice}
                  title={getAnswerLabel(t, name, choice)}
                  subtitle={date && format.formatDate(parseAmbiguousDate(date, choice))}
                  isSelected={answers[name] === choice}
                  onPress={() => flow.setAnswer(name, choice)}
                />
              ))}
            </RowGroup>
          </View>
        );
      })}
    </ImportFrame>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  question: { gap: spacing.sm, paddingTop: spacing.sm },
}));
