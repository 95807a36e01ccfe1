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

interface SelectionProps<Value> {
  title: string;
  options: (ListRowProps & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  question?: string;
  onClose: () => void;
}

/** A sheet of `options` that closes when one is selected. */
export function OptionSheet<Value>({
  title,
  question,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  function selectValue(selectedValue: Value) {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} subtitle={question} onClose={onClose}>
      <OptionList label={question ?? title}>
        {options.map(({ value: optionValue, ...rowProps }, index) => (
          <OptionRow
            key={index}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
            {...rowProps}
          />
        ))}
      </OptionList>
    </Sheet>
  );
}

type OptionPickerProps<Value> = SelectionProps<Value> &
  Pick<ButtonProps, 'icon' | 'variant' | 'style'>;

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
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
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
