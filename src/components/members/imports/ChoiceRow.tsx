import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, ListRow, OptionList, OptionRow, Row, Sheet } from '../../ui';

interface ChoiceRowProps<Value> {
  title: string;
  subtitle: string;
  question: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows its current choice and opens a sheet to change it. */
export function ChoiceRow<Value extends string | number | null>({
  title,
  subtitle,
  question,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value) {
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
            {selectedLabel && (
              <Column style={styles.badge}>
                <Badge tone={value === null ? 'neutral' : 'accent'} label={selectedLabel} />
              </Column>
            )}
            <Icon name="chevron-down" color="textMuted" />
          </Row>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} subtitle={question} onClose={() => setIsOpen(false)}>
          <OptionList label={question}>
            {options.map((option) => (
              <OptionRow
                key={JSON.stringify(option.value)}
                title={option.label}
                subtitle={option.detail}
                subtitleLineCount={2}
                isSelected={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </OptionList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '100%' },
  badge: { flexShrink: 1 },
});
