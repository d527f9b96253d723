import { useState } from 'react';

import { Heading } from '../../components/Heading';
import { PersonAvatar } from '../../components/PersonAvatar';
import { Sheet } from '../../components/Sheet';
import { MemberActions } from './MemberActions';
import { MembershipEditor } from './MembershipEditor';

export function MemberSheet({ circle, member, name, isSelf, isLastOwner, onLeave, onClose }) {
  const [editedId, setEditedId] = useState(null);
  const editedMembership = member.memberships.find(({ id }) => id === editedId);

  return (
    <Sheet label={name} onClose={onClose}>
      <Heading
        variant="sheetTitle"
        leading={<PersonAvatar name={name} size="md" />}
        title={name}
        subtitle={member.displayName && member.email}
      />
      {editedMembership ? (
        <MembershipEditor
          circle={circle}
          membership={editedMembership}
          isSelf={isSelf}
          isRemovable={member.memberships.length > 1 && !isSelf}
          onCancel={() => setEditedId(null)}
          onSaved={onClose}
        />
      ) : (
        <MemberActions
          circle={circle}
          member={member}
          name={name}
          isSelf={isSelf}
          isLastOwner={isLastOwner}
          onEdit={setEditedId}
          onLeave={onLeave}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
