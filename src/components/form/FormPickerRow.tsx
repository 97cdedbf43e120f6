import type { ReactElement } from 'react';
import { useOverlays } from '../../hooks/useOverlays';
import { BottomSheet } from '../overlays/BottomSheet';
import { FormChoiceRow } from './FormChoiceRow';
import { FormRow } from './FormRow';
import { FormSection } from './FormSection';
import type { OptionRowProps } from './OptionRowProps';

/** Shows the current option, and lists all of them in a sheet. */
export function FormPickerRow<Option extends string | number>({
  icon,
  label,
  options,
  value,
  formatOption,
  onChange,
}: OptionRowProps<Option>): ReactElement {
  const { openOverlay, closeOverlay } = useOverlays();

  function selectOption(option: Option): void {
    closeOverlay();
    onChange(option);
  }

  function openOptionSheet(): void {
    openOverlay(
      <BottomSheet title={label} hasMargins={false}>
        <FormSection>
          {options.map((option) => (
            <FormChoiceRow
              key={option}
              label={formatOption(option)}
              isSelected={option === value}
              onSelect={() => selectOption(option)}
            />
          ))}
        </FormSection>
      </BottomSheet>,
    );
  }

  return (
    <FormRow icon={icon} label={label} value={formatOption(value)} onPress={openOptionSheet} />
  );
}
