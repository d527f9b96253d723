import { chooseAction, getButton, getChildCard, startShift } from '../rooms';
import { createInvite, openMembers, openMemberSheet } from '../sharing';
import { getTile } from '../today';
import {
  createNursery,
  getButtonByPrefix,
  getDialog,
  getHeading,
  inspectDialog,
  tapButton,
} from './steps';

export async function walkRooms({ backend, openDevice, inspect }) {
  const { owner, circle, children } = await createNursery(backend);
  const archivedChild = await backend.createChild(owner, { name: 'Ada', circleId: circle.id });
  await owner.api.post(`/children/${archivedChild.id}/archive`);
  await backend.createEntry(owner, children.Mila, { type: 'sleep', minutesAgo: 42 });
  await startShift(owner, [children.Mila]);
  await startShift(owner, [children.Noah]);
  const { page } = await openDevice(owner);
  await inspect('rooms', getChildCard(page, 'Mila').filter({ hasText: 'Asleep' }));

  await getButton(page, 'Add').click();
  await inspectDialog(inspect, 'add-menu', getDialog(page));
  await chooseAction(page, 'Add', 'Add a room');
  await inspectDialog(inspect, 'add-room', getDialog(page, 'Add a room'));
  await tapButton(page, 'Options for Nursery');
  await inspectDialog(inspect, 'room-menu', getDialog(page));
  await chooseAction(page, 'Options for Nursery', 'Reorder rooms');
  await inspectDialog(inspect, 'reorder-rooms', getDialog(page, 'Reorder rooms'));
  await chooseAction(page, 'Options for Nursery', 'Move a child');
  await tapButton(getDialog(page, 'Who is moving?'), 'Mila');
  await inspectDialog(inspect, 'move-to', getDialog(page, 'Move Mila to'));
  await tapButton(page, 'End my shift');
  await inspectDialog(inspect, 'which-shift', getDialog(page));
  await tapButton(page, 'Archived children');
  await inspectDialog(inspect, 'archived', getDialog(page));
  await tapButton(page, 'Circle settings');
  await inspectDialog(inspect, 'circle-menu', getDialog(page));
  await tapButton(page, 'Quick-log');
  await inspectDialog(inspect, 'child-choice', getDialog(page));

  await tapButton(page, 'Log for several');
  await tapButton(page, 'Select all in Nursery');
  await inspect('select-children', getButtonByPrefix(page, 'Log for 2 children'));
  await tapButton(page, 'Log for 2 children');
  await inspect('log-for-several', getTile(getDialog(page), 'Diaper'));
}

export async function walkMembers({ backend, openDevice, inspect }) {
  const { owner, children } = await createNursery(backend);
  await backend.createMember('parent', [children.Mila], 'Priya');
  await createInvite(owner, 'parent', [children.Noah]);
  await createInvite(owner, 'helper', [children.Mila]);
  const { page } = await openDevice(owner);
  await openMembers(page);
  await inspect('members', getButtonByPrefix(page, 'Invite for Noah'));
  await tapButton(page, 'Invite for Noah');
  await inspectDialog(inspect, 'invite', getDialog(page));

  const sheet = await openMemberSheet(page, 'Priya');
  await inspect('member', sheet);
  await tapButton(sheet, 'Revoke access');
  await inspect('confirmation', getDialog(page, 'Revoke access for Priya?'));
  await getButton(page, 'Cancel').click();
  await tapButton(sheet, 'Parent');
  await inspect('membership', sheet.getByRole('radio'));
  await page.keyboard.press('Escape');

  await tapButton(page, 'Invite someone');
  await page.getByRole('checkbox', { name: 'Mila' }).click();
  await inspect('new-invite', getButton(page, 'Create invite'));
  await tapButton(page, 'Create invite');
  await inspect('invite-ready', getHeading(page, 'Invite ready'));
}
