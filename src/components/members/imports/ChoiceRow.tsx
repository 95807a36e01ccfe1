import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, ListRow, Row, RowGroup, Sheet, Touchable } from '../../ui';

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
          <ChoiceList question={question} options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}

export function ChoiceList<Value extends string | number | null>({
  question,
  options,
  value,
  onChange,
}: Omit<ChoiceRowProps<Value>, 'title' | 'subtitle'>) {
  return (
    <Column role="radiogroup" aria-label={question}>
      <RowGroup>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={JSON.stringify(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
            >
              <ListRow
                title={option.label}
                subtitle={option.detail}
                subtitleLineCount={2}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isSelected ? 'accent' : 'controlBorder'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { maxWidth: '100%' },
  badge: { flexShrink: 1 },
});
