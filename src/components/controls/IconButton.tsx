import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { ICON_SIZES } from '../../theme/layoutTokens';
import { TouchTarget, type TouchTargetProps } from './TouchTarget';

interface IconButtonProps extends TouchTargetProps {
  icon: LucideIcon;
  color?: string;
  size?: number;
}

export function IconButton({
  icon: Icon,
  color,
  size = ICON_SIZES.header,
  style,
  ...targetProps
}: IconButtonProps): ReactElement {
  const colors = useColorTokens();
  return (
    <TouchTarget style={[styles.button, style]} {...targetProps}>
      <Icon
        size={size}
        color={color ?? (targetProps.disabled ? colors.secondaryLabel : colors.tint)}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
