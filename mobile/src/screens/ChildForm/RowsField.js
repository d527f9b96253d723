import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { createUseStyles } from '../../theme';

/**
 * An editable list with one card a row.
 * @param {{ inputs: Record<string, object> }} props `inputs` maps each key of a row to the props
 *   of its text field.
 */
export function RowsField({
  name,
  title,
  icon,
  color,
  inputs,
  maxCount,
  addLabel,
  getRowTitle,
  getRemoveLabel,
}) {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ name });
  const emptyRow = Object.fromEntries(Object.keys(inputs).map((key) => [key, '']));

  const renderRow = (row, index) => (
    <Card key={row.id} role="group" aria-label={getRowTitle(index + 1)} style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} size="sm" />
        <Typography variant="rowTitle" style={styles.title}>
          {getRowTitle(index + 1)}
        </Typography>
        <IconButton
          isPlain
          icon="trash-outline"
          color="textSecondary"
          label={getRemoveLabel(index + 1)}
          onPress={() => remove(index)}
        />
      </View>
      {Object.entries(inputs).map(([key, inputProps]) => (
        <FormTextField key={key} name={`${name}.${index}.${key}`} {...inputProps} />
      ))}
    </Card>
  );

  return (
    <Section title={title}>
      {fields.map(renderRow)}
      {fields.length < maxCount && (
        <Button variant="dashed" icon="add" label={addLabel} onPress={() => append(emptyRow)} />
      )}
    </Section>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  card: { paddingTop: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
  },
  title: { flex: 1 },
}));
