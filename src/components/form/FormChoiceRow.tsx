import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { SelectionMark } from '../controls/SelectionMark';
import { TouchTarget } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';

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
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {details !== undefined && (
          <AppText variant="footnote" tone="secondaryLabel">
            {details}
          </AppText>
        )}
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.md,
  },
  labels: { flex: 1 },
});
