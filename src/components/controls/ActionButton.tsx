import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { getTranslucentFill } from '../../theme/colorTokens';
import { CORNER_RADII, ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface ActionButtonProps extends TouchTargetProps {
  appearance?: 'filled' | 'danger' | 'tinted' | 'plain';
  icon?: LucideIcon;
}

export function ActionButton({
  appearance = 'filled',
  icon: Icon,
  style,
  ...targetProps
}: ActionButtonProps): ReactElement {
  const colors = useColorTokens();
  const tone = appearance === 'filled' || appearance === 'danger' ? 'buttonLabel' : 'linkLabel';
  const fills = {
    filled: colors.buttonFill,
    danger: colors.dangerFill,
    tinted: getTranslucentFill(colors.tint),
    plain: 'transparent',
  };
  return (
    <TouchTarget
      style={[styles.button, { backgroundColor: fills[appearance] }, style]}
      {...targetProps}
    >
      {Icon && <Icon size={ICON_SIZES.field} color={colors[tone]} />}
      <AppText variant="emphasis" tone={tone} style={styles.label}>
        {targetProps.label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingHorizontal: SPACING_SCALE.lg,
    paddingVertical: SPACING_SCALE.sm,
    borderRadius: CORNER_RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
