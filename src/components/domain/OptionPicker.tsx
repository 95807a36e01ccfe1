import { useState } from 'react';

import { Button, type ButtonProps, Column, type ListRowProps, OptionRow, Sheet } from '../ui';

interface OptionPickerProps<Value> extends Pick<ButtonProps, 'icon' | 'variant' | 'style'> {
  title: string;
  options: (ListRowProps & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A button that shows the selected option and opens a sheet with all of them. */
export function OptionPicker<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
  ...buttonProps
}: OptionPickerProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.title ?? title;

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Button
        isCompact
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={title} gap="sm">
            {options.map(({ value: optionValue, ...rowProps }) => (
              <OptionRow
                key={String(optionValue)}
                isSelected={optionValue === value}
                onPress={() => selectValue(optionValue)}
                {...rowProps}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
