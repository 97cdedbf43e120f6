import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { ICON_SIZES } from '../../theme/layoutTokens';
import type { TextVariant } from '../../theme/textStyles';
import { AppText } from './AppText';

interface IconCaptionProps {
  icon: LucideIcon;
  text: string;
  variant: TextVariant;
  accessory?: ReactNode;
}

export function IconCaption({
  icon: Icon,
  text,
  variant,
  accessory,
}: IconCaptionProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View style={styles.row}>
      <Icon size={ICON_SIZES.inline} color={colors.secondaryLabel} />
      <AppText variant={variant} tone="secondaryLabel" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flex: 1 },
});
