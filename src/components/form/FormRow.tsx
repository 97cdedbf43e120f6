import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { TouchTarget } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';
import { FormRowLabel } from './FormRowLabel';

interface FormRowProps {
  icon: LucideIcon;
  label: string;
  details?: string;
  value?: string;
  control?: ReactNode;
  /** Stays at the end of the row, whereas a value or a control can wrap below the label. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function FormRow({
  icon: Icon,
  label,
  details,
  value,
  control,
  accessory,
  onPress,
}: FormRowProps): ReactElement {
  const colors = useColorTokens();
  const content = (
    <>
      <Icon size={20} color={colors.secondaryLabel} />
      <View style={styles.content}>
        <FormRowLabel label={label} details={details} />
        {value !== undefined && (
          <AppText variant="message" tone="secondaryLabel" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        )}
        {control}
      </View>
      {accessory}
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <TouchTarget label={label} aria-valuetext={value} style={styles.row} onPress={onPress}>
      {content}
      <ChevronRight size={ICON_SIZES.field} color={colors.decoration} style={styles.chevron} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING_SCALE.sm,
  },
  value: { flexShrink: 1, paddingVertical: SPACING_SCALE.xs },
  chevron: { marginHorizontal: -SPACING_SCALE.xs },
});
