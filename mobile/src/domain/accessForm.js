import { z } from 'zod';

// The API reads empty `childIds` as all children, present and future. The form keeps that choice
// in its own field, so that an empty selection can never be sent in its place.

export function coversAllChildren({ role, isAllChildren }) {
  return role === 'helper' && isAllChildren;
}

/** Validates the form values, and outputs the API's `{role, childIds}`. */
export function createAccessSchema(emptySelectionMessage) {
  return z
    .object({
      role: z.enum(['parent', 'helper']),
      childIds: z.array(z.string()),
      isAllChildren: z.boolean(),
    })
    .refine((values) => coversAllChildren(values) || values.childIds.length > 0, {
      path: ['childIds'],
      message: emptySelectionMessage,
    })
    .transform((values) => ({
      role: values.role,
      childIds: coversAllChildren(values) ? [] : values.childIds,
    }));
}

/** Preselects the `requestedIds` among `children`, or else an only child. */
export function getInviteDefaults(children, requestedIds = []) {
  const selected = children.filter(({ id }) => children.length === 1 || requestedIds.includes(id));
  return { role: 'parent', childIds: selected.map(({ id }) => id), isAllChildren: false };
}

/** An owner's form starts as a helper with no children, since what they keep is a new choice. */
export function getMembershipDefaults({ role, childIds }) {
  if (role === 'owner') return { role: 'helper', childIds: [], isAllChildren: false };
  return { role, childIds, isAllChildren: childIds.length === 0 };
}
