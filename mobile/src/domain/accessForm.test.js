import { createAccessSchema, getInviteDefaults, getMembershipDefaults } from './accessForm';

const schema = createAccessSchema('Choose a child');
const children = [{ id: 'mila' }, { id: 'leo' }];

describe('createAccessSchema', () => {
  test('outputs empty childIds for a helper of all children', () => {
    const values = { role: 'helper', childIds: ['mila'], isAllChildren: true };
    expect(schema.parse(values)).toEqual({ role: 'helper', childIds: [] });
  });

  test('ignores the all-children choice for a parent', () => {
    const values = { role: 'parent', childIds: ['mila'], isAllChildren: true };
    expect(schema.parse(values)).toEqual({ role: 'parent', childIds: ['mila'] });
  });

  test.each([
    { role: 'helper', isAllChildren: false },
    { role: 'parent', isAllChildren: false },
    { role: 'parent', isAllChildren: true },
  ])('refuses an empty selection for %j', (values) => {
    const { error } = schema.safeParse({ ...values, childIds: [] });
    expect(error.issues).toMatchObject([{ path: ['childIds'], message: 'Choose a child' }]);
  });
});

describe('getInviteDefaults', () => {
  test('selects nobody among several children', () => {
    expect(getInviteDefaults(children)).toMatchObject({ childIds: [], isAllChildren: false });
  });

  test('selects an only child', () => {
    expect(getInviteDefaults([{ id: 'mila' }]).childIds).toEqual(['mila']);
  });

  test('selects the requested children that exist', () => {
    expect(getInviteDefaults(children, ['leo', 'erased']).childIds).toEqual(['leo']);
  });
});

describe('getMembershipDefaults', () => {
  test('reads the empty childIds of a helper as all children', () => {
    expect(getMembershipDefaults({ role: 'helper', childIds: [] }).isAllChildren).toBe(true);
  });

  test('does not carry all children over from an owner', () => {
    expect(getMembershipDefaults({ role: 'owner', childIds: [] }).isAllChildren).toBe(false);
  });
});
