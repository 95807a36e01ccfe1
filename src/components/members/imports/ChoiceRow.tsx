import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, ListRow, OptionRow, Row, Sheet } from '../../ui';

interface ChoiceRowProps<Value> {
  title: string;
  subtitle: string;
  question: string;
  options: { value: Value; label: string }[];
  /** The label of the null option. */
  emptyLabel: string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A row that shows its current choice and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
  title,
  subtitle,
  question,
  options,
  emptyLabel,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value | null) {
    setIsOpen(false);
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Row gap="xs" style={styles.choice}>
            <Column style={styles.badge}>
              <Badge
                tone={selectedLabel ? 'accent' : 'neutral'}
                label={selectedLabel ?? emptyLabel}
              />
            </Column>
            <Icon name="chevron-down" color="textMuted" />
          </Row>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={question} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={question} gap="sm">
            {[...options, { value: null, label: emptyLabel }].map((option) => (
              <OptionRow
                key={option.value}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '100%' },
  badge: { flexShrink: 1 },
});
