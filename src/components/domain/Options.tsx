import { type PropsWithChildren, useState } from 'react';

import {
  Button,
  type ButtonProps,
  Column,
  GroupHeading,
  type ListRowProps,
  OptionList,
  OptionRow,
  Sheet,
} from '../ui';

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
          <OptionList label={title}>
            {options.map(({ value: optionValue, ...rowProps }) => (
              <OptionRow
                key={String(optionValue)}
                isSelected={optionValue === value}
                onPress={() => selectValue(optionValue)}
                {...rowProps}
              />
            ))}
          </OptionList>
        </Sheet>
      )}
    </>
  );
}

interface OptionGroupProps {
  title: string;
  isMultiple?: boolean;
}

/** A heading above one list of `OptionRow`s. */
export function OptionGroup({ title, isMultiple, children }: PropsWithChildren<OptionGroupProps>) {
  return (
    <Column gap="sm">
      <GroupHeading title={title} />
      <OptionList label={title} isMultiple={isMultiple}>
        {children}
      </OptionList>
    </Column>
  );
}
