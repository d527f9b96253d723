import { SAFETY_ICON } from './SafetyBanner';
import { Tag } from './Tag';

/** All of a child's allergies in one tag. Renders nothing for a child with none. */
export function AllergyTag({ child, style }) {
  if (child.allergies.length === 0) return null;
  return <Tag icon={SAFETY_ICON} color="safety" label={child.allergies.join(', ')} style={style} />;
}
