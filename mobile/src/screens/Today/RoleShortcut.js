import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { shouldOfferHomeNote } from '../../domain/homeNotes';
import { isHelper } from '../../domain/permissions';
import { useCircles } from '../../hooks/useCircles';
import { NewHomeNoteRow } from '../HomeNote/NewHomeNoteRow';

const INSTRUCTIONS_LINE_COUNT = 2;

/** The row under the status card: a note from home for the family, instructions for a helper. */
export function RoleShortcut({ child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circleState = useCircles().data;

  if (shouldOfferHomeNote(child, circleState)) {
    return (
      <RowGroup>
        <NewHomeNoteRow child={child} />
      </RowGroup>
    );
  }
  if (!isHelper(child) || !child.instructions) return null;
  return (
    <RowGroup>
      <Row
        icon="reader-outline"
        title={t('child.field.instructions')}
        subtitle={child.instructions}
        subtitleLineCount={INSTRUCTIONS_LINE_COUNT}
        onPress={() => navigation.navigate('ChildProfile', { childId: child.id })}
      />
    </RowGroup>
  );
}
