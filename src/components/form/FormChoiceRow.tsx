import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { SelectionMark } from '../controls/SelectionMark';
import { TouchTarget } from '../controls/TouchTarget';
import { FormRowLabel } from './FormRowLabel';

interface FormChoiceRowProps {
  label: string;
  details?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function FormChoiceRow({
  label,
  details,
  isSelected,
  onSelect,
}: FormChoiceRowProps): ReactElement {
  return (
    <TouchTarget
      role="radio"
      label={label}
      accessibilityHint={details}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onSelect}
    >
      <SelectionMark isSelected={isSelected} />
      <FormRowLabel label={label} details={details} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.xs,
  },
});
