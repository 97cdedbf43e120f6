import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { getTranslucentFill } from '../../theme/colorTokens';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import { CenteredHeading } from '../text/CenteredHeading';

interface EmptyPlaceholderProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  isFailure?: boolean;
  /** Buttons that offer a way forward. */
  children?: ReactNode;
}

export function EmptyPlaceholder({
  icon: Icon,
  title,
  message,
  isFailure = false,
  children,
}: EmptyPlaceholderProps): ReactElement {
  const colors = useColorTokens();
  const color = isFailure ? colors.dangerLabel : colors.tint;
  return (
    <View style={styles.placeholder}>
      <View style={[styles.circle, { backgroundColor: getTranslucentFill(color) }]}>
        <Icon size={40} strokeWidth={1.6} color={color} />
      </View>
      <CenteredHeading title={title} message={message} />
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING_SCALE.sm,
    paddingVertical: SPACING_SCALE.xl,
  },
  circle: {
    padding: SPACING_SCALE.xl,
    marginBottom: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.pill,
  },
  actions: { minWidth: 180, maxWidth: '100%', gap: SPACING_SCALE.sm, marginTop: SPACING_SCALE.lg },
});
