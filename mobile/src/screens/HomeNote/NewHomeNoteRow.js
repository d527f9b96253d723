import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { openNewHomeNote } from '../../hooks/useLogSheet';

export function NewHomeNoteRow({ child }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="home-outline"
      title={t('care.homeNote.leave')}
      onPress={() => openNewHomeNote(child.id)}
    />
  );
}
