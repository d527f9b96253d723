import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChildAvatar } from '../../components/ChildAvatar';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeading } from '../../components/StackHeading';
import { useCircles } from '../../hooks/useCircles';
import { roleStyles } from '../../theme/roleStyles';

/** What a helper or parent sees instead of the member list. */
export function OwnAccess({ circle, onLeave }) {
  const { t } = useTranslation();
  const children = useCircles().data.children.filter((child) => child.circleId === circle.id);
  const roles = new Set([circle.role, ...children.map((child) => child.role)]);

  return (
    <Screen
      header={<StackHeading title={t('people.own.title')} subtitle={circle.name} />}
      footer={
        <Button
          variant="dangerText"
          icon="exit-outline"
          label={t('people.leave.action')}
          onPress={onLeave}
        />
      }
    >
      {[...roles].map((role) => (
        <RowGroup key={role}>
          <Row
            icon={roleStyles[role].icon}
            iconColor={roleStyles[role].color}
            title={t(`people.role.${role}`)}
            subtitle={t(`people.roleDescription.${role}`)}
          />
          {children
            .filter((child) => child.role === role)
            .map((child) => (
              <Row
                key={child.id}
                leading={<ChildAvatar child={child} size="sm" />}
                title={child.name}
                subtitle={child.archivedAt && t('people.access.archived')}
              />
            ))}
        </RowGroup>
      ))}
      <Notice icon="lock-closed-outline" message={t('people.own.privacy')} />
    </Screen>
  );
}
