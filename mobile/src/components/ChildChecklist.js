import { sortByName } from '../domain/names';
import { useShortName } from '../hooks/useShortName';
import { ChildAvatar } from './ChildAvatar';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';

/** Asks for any number of the children in `options`; `children` are extra rows above them. */
export function ChildChecklist({ options, selectedIds, onChange, getSubtitle, children }) {
  const getShortName = useShortName();
  const toggleChild = (childId) =>
    onChange(
      selectedIds.includes(childId)
        ? selectedIds.filter((id) => id !== childId)
        : [...selectedIds, childId],
    );
  return (
    <RowGroup>
      {children}
      {sortByName(options).map((child) => (
        <ChoiceRow
          key={child.id}
          role="checkbox"
          title={getShortName(child)}
          subtitle={getSubtitle?.(child)}
          leading={<ChildAvatar child={child} size="sm" />}
          isSelected={selectedIds.includes(child.id)}
          onPress={() => toggleChild(child.id)}
        />
      ))}
    </RowGroup>
  );
}
