import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { Typography } from '../../components/Typography';
import { getCallUrl } from '../../domain/phoneNumbers';
import { useFormat } from '../../hooks/useFormat';
import { entryIcons } from '../../theme';

function ContactRow({ contact: { name, relation, phone } }) {
  const { t } = useTranslation();
  const details = useFormat().joinDetails([relation, phone]);
  const callUrl = getCallUrl(phone);
  if (!callUrl) return <Row title={name} subtitle={details} />;

  const callContact = () =>
    Linking.openURL(callUrl).catch(() =>
      showToast({ message: t('child.profile.callFailed', { phone }), isError: true }),
    );
  return (
    <Row
      title={name}
      subtitle={details}
      aria-label={t('child.profile.callContact', { name, details })}
      trailing={<IconTile icon="call" color="diaper" />}
      onPress={callContact}
    />
  );
}

/** A Section that shows `emptyText` when it has no `children`. */
function ProfileSection({ title, emptyText, children }) {
  return (
    <Section title={title}>
      {children || (
        <Card>
          <Typography color="textSecondary">{emptyText}</Typography>
        </Card>
      )}
    </Section>
  );
}

export function CareSections({ child: { contacts, instructions, medications } }) {
  const { t } = useTranslation();
  return (
    <>
      <ProfileSection title={t('child.profile.call')} emptyText={t('child.profile.noContacts')}>
        {contacts.length > 0 && (
          <RowGroup>
            {contacts.map((contact, index) => (
              <ContactRow key={index} contact={contact} />
            ))}
          </RowGroup>
        )}
      </ProfileSection>
      <ProfileSection
        title={t('child.field.instructions')}
        emptyText={t('child.profile.noInstructions')}
      >
        {!!instructions && (
          <Card>
            <Typography selectable>{instructions}</Typography>
          </Card>
        )}
      </ProfileSection>
      <ProfileSection
        title={t('child.field.medications')}
        emptyText={t('child.profile.noMedicines')}
      >
        {medications.length > 0 && (
          <RowGroup>
            {medications.map(({ name, defaultDose }, index) => (
              <Row
                key={index}
                icon={entryIcons.med}
                iconColor="med"
                title={name}
                value={defaultDose}
              />
            ))}
          </RowGroup>
        )}
      </ProfileSection>
    </>
  );
}
