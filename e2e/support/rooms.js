import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

export const DRAG_HOLD_MS = 700;
export const TWO_ROOMS = { Nursery: ['Leo', 'Mila'], Playroom: ['Ada'] };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** A card's accessible name is the child's name followed by the age and the status. */
export function getChildCard(page, name, role = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${name} (\\d|Newborn)`) });
}

/** Opens the profile of the child `name`, starting from Rooms. */
export async function openProfile(page, name) {
  await getChildCard(page, name).click();
  await getButton(page, 'Child profile').click();
}

export async function openProfileForm(page, name) {
  await openProfile(page, name);
  await getButton(page, 'Edit').click();
}

/** Opens the menu behind the button `menuLabel`, and chooses the row that starts with `action`. */
export async function chooseAction(page, menuLabel, action) {
  await getButton(page, menuLabel).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${action}`) })
    .click();
}

/** Lists the headings and children that Rooms has mounted, from top to bottom. */
async function listRoomRows(page) {
  const rows = page.getByRole('heading').or(getChildCard(page, '\\S+'));
  // The list recycles its rows, so their order in the document is not their order on screen.
  return rows.evaluateAll((elements) =>
    elements
      .map((element) => ({
        top: element.getBoundingClientRect().top,
        text: element.role === 'heading' ? element.textContent : element.innerText.split('\n')[1],
      }))
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text),
  );
}

export function expectRows(page, expectedRows) {
  return expect.poll(async () => (await listRoomRows(page)).join(', ')).toBe(expectedRows);
}

/**
 * Creates the circle "Little Oaks" from lists of children's names by room name.
 * @returns {Promise<{ owner: object, circle: object, rooms: object, children: object }>} `rooms`
 *   and `children` are keyed by name.
 */
export async function createDaycare(backend, childNamesByRoom) {
  const owner = await backend.createAccount();
  const circle = await owner.api.post('/circles', { name: 'Little Oaks' });
  const rooms = {};
  const children = {};
  for (const [roomName, childNames] of Object.entries(childNamesByRoom)) {
    rooms[roomName] = await owner.api.post('/rooms', { circleId: circle.id, name: roomName });
    for (const name of childNames) {
      const fields = { name, circleId: circle.id, roomId: rooms[roomName].id };
      children[name] = await backend.createChild(owner, fields);
    }
  }
  return { owner, circle, rooms, children };
}

export async function fetchChild(account, name) {
  const { children } = await account.api.get('/circles');
  return children.find((child) => child.name === name);
}

export async function changeProfile(account, name, changes) {
  const { id, version } = await fetchChild(account, name);
  await account.api.patch(`/children/${id}`, { baseVersion: version, ...changes });
}

export function startShift(account, children) {
  return account.api.post('/shifts', {
    clientId: randomUUID(),
    childIds: children.map((child) => child.id),
    startedAt: new Date().toISOString(),
  });
}
