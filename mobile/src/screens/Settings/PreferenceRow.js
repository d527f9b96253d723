import { useState } from 'react';

import { ChoiceRow } from '../../components/ChoiceRow';
import { Heading } from '../../components/Heading';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

/**
 * A row that opens a sheet with a single choice.
 * @param {{ options: { value: string, title: string, subtitle?: string }[] }} props
 */
export function PreferenceRow({ title, valueLabel, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const chooseValue = (newValue) => {
    setIsOpen(false);
    if (newValue !== value) onChange(newValue);
  };
  return (
    <>
      <Row title={title} value={valueLabel} onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <Sheet label={title} onClose={() => setIsOpen(false)}>
          <Heading variant="sheetTitle" title={title} />
          <RowGroup role="radiogroup" aria-label={title}>
            {options.map(({ value: optionValue, ...choiceProps }) => (
              <ChoiceRow
                key={optionValue}
                isSelected={optionValue === value}
                onPress={() => chooseValue(optionValue)}
                {...choiceProps}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
