import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { openNewHomeNote } from '../../hooks/useLogSheet';

export function HomeNoteButton({ child }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="home-outline"
        title={t('care.homeNote.leave')}
        onPress={() => openNewHomeNote(child.id)}
      />
    </RowGroup>
  );
}
