import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OptionSheet } from '../../domain/Options';
import { Badge, Column, Icon, ListRow, Row } from '../../ui';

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
        <OptionSheet
          title={title}
          question={question}
          options={options.map((option) => ({
            value: option.value,
            title: option.label,
            subtitle: option.detail,
            subtitleLineCount: 2,
          }))}
          value={value}
          onChange={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '100%' },
  badge: { flexShrink: 1 },
});
