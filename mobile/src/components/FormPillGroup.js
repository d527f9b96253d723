import { useController } from 'react-hook-form';

import { PillGroup } from './Pill';

/** A PillGroup bound to a form field. With `isOptional`, a tap on the chosen pill clears it. */
export function FormPillGroup({ control, name, isOptional = false, ...pillGroupProps }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <PillGroup
      value={value}
      onChange={(option) => onChange(isOptional && option === value ? null : option)}
      {...pillGroupProps}
    />
  );
}
