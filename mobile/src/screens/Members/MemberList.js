import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '../../components/PersonAvatar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { isOwner } from '../../domain/permissions';
import { useAccessText } from '../../hooks/useAccessText';
import { useCurrentUser } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useIsCompact } from '../../hooks/useIsCompact';
import { roleStyles } from '../../theme/roleStyles';
import { MemberSheet } from './MemberSheet';

/** A member who joined before choosing a display name is known by their address. */
function getMemberName(member) {
  return member.displayName ?? member.email;
}

function MemberRow({ member, isSelf, onPress }) {
  const { t } = useTranslation();
  const { joinDetails } = useFormat();
  const { describeChildren } = useAccessText();
  const name = getMemberName(member);
  // Where the tag would squeeze the name, the subtitle names the role instead.
  const hasTag = !useIsCompact();

  const describeMembership = (membership) =>
    hasTag && membership.role === member.role
      ? describeChildren(membership)
      : t('people.members.roleWithChildren', {
          role: t(`people.role.${membership.role}`),
          children: describeChildren(membership),
        });

  return (
    <Row
      leading={<PersonAvatar name={name} />}
      title={isSelf ? t('people.members.you', { name }) : name}
      subtitle={joinDetails(member.memberships.map(describeMembership))}
      trailing={
        hasTag ? (
          <Tag label={t(`people.role.${member.role}`)} color={roleStyles[member.role].color} />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

export function MemberList({ circle, members, onLeave }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [selectedUserId, setSelectedUserId] = useState(null);
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);

  return (
    <Section title={t('people.members.count', { circleName: circle.name, count: members.length })}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            isSelf={member.userId === user.id}
            onPress={() => setSelectedUserId(member.userId)}
          />
        ))}
      </RowGroup>
      {selectedMember && (
        <MemberSheet
          circle={circle}
          member={selectedMember}
          name={getMemberName(selectedMember)}
          isSelf={selectedMember.userId === user.id}
          isLastOwner={isOwner(selectedMember) && members.filter(isOwner).length === 1}
          onLeave={onLeave}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Section>
  );
}
