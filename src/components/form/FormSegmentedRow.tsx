import type { ReactElement } from 'react';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FormRow } from './FormRow';
import type { OptionRowProps } from './OptionRowProps';

export function FormSegmentedRow<Option extends string | number>({
  icon,
  ...controlProps
}: OptionRowProps<Option>): ReactElement {
  return (
    <FormRow
      icon={icon}
      label={controlProps.label}
      control={<SegmentedControl {...controlProps} />}
    />
  );
}
