import { AllergyTag } from '../../components/AllergyTag';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { entryIcons } from '../../theme';

const TYPES_WITH_ALLERGIES = new Set(['feed', 'med']);

export function EntryHeading({ type, child, ...headingProps }) {
  return (
    <Heading
      variant="sheetTitle"
      leading={<IconTile icon={entryIcons[type]} color={type} />}
      badge={TYPES_WITH_ALLERGIES.has(type) && <AllergyTag child={child} />}
      {...headingProps}
    />
  );
}
