import { Heading } from './Heading';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/**
 * A menu. It closes, then runs the chosen action. Falsy `actions` are left out.
 * @param {{ actions: ({ onPress: () => void } & Parameters<typeof Row>[0])[] }} props
 */
export function ActionSheet({ title, subtitle, leading, actions, onClose }) {
  return (
    <Sheet label={title} onClose={onClose}>
      <Heading variant="sheetTitle" title={title} subtitle={subtitle} leading={leading} />
      <RowGroup>
        {actions.filter(Boolean).map(({ key, onPress, ...rowProps }) => (
          <Row
            key={key ?? rowProps.title}
            trailing={null}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
