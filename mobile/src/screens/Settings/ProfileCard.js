import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Heading } from '../../components/Heading';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { announceDone } from '../../hooks/useAnnouncement';
import { useCurrentUser } from '../../hooks/useCircles';
import { useDisplayNameForm } from '../../hooks/useProfile';
import { createUseStyles } from '../../theme';

function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useDisplayNameForm(() => {
    onClose();
    announceDone(t);
  });
  return (
    <Sheet label={t('settings.nameTitle')} isDirty={form.isDirty} onClose={onClose}>
      <Heading variant="sheetTitle" title={t('settings.nameTitle')} />
      <DisplayNameField form={form} isLabelHidden hint={t('settings.nameHint')} />
      <ErrorNotice error={form.error} />
      <Button label={t('common.save')} isLoading={form.isSaving} onPress={form.saveName} />
    </Sheet>
  );
}

export function ProfileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName, email } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup style={styles.card}>
        <Row
          accessibilityHint={t('settings.editName')}
          leading={<PersonAvatar name={displayName} size="md" />}
          title={displayName}
          subtitle={email}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({ card: { paddingVertical: spacing.xs } }));
