import { Icon } from './Icon';
import { Row } from './Row';

const MARKS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A Row that is one of several options. `role` is 'radio' or 'checkbox'. */
export function ChoiceRow({ isSelected, role = 'radio', ...rowProps }) {
  const mark = (
    <Icon
      name={isSelected ? MARKS[role].selected : MARKS[role].unselected}
      color={isSelected ? 'accent' : 'textSecondary'}
      size="lg"
    />
  );
  return <Row role={role} aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
