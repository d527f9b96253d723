import { sortByName } from '../domain/names';
import { useShortName } from '../hooks/useShortName';
import { ActionSheet } from './ActionSheet';
import { ChildAvatar } from './ChildAvatar';
import { Icon } from './Icon';

/** Asks for one child of `options`. */
export function ChildPickerSheet({ title, options, selectedChildId, onSelect, onClose }) {
  const getShortName = useShortName();
  const actions = sortByName(options).map((child) => ({
    key: child.id,
    title: getShortName(child),
    leading: <ChildAvatar child={child} size="sm" />,
    trailing: child.id === selectedChildId && (
      <Icon name="checkmark-circle" color="accent" size="lg" />
    ),
    onPress: () => onSelect(child),
  }));
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
