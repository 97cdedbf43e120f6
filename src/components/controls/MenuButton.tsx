import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useServices } from '../../hooks/useServices';
import type { MenuItem } from '../../services/PopupMenu';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { ICON_SIZES, MIN_TOUCH_SIZE } from '../../theme/layoutTokens';

interface MenuButtonProps {
  /** A false entry is left out, so that a caller can write `condition && item`. */
  items: readonly (MenuItem | false)[];
  icon?: LucideIcon;
  label?: string;
}

export function MenuButton({
  items,
  icon: Icon = Ellipsis,
  label = COMMON_STRINGS.moreOptions,
}: MenuButtonProps): ReactElement {
  const { PopupMenu } = useServices();
  const colors = useColorTokens();
  return (
    <PopupMenu label={label} items={items.filter((item) => item !== false)}>
      <View style={styles.trigger}>
        <Icon size={ICON_SIZES.header} color={colors.tint} />
      </View>
    </PopupMenu>
  );
}

const styles = StyleSheet.create({
  trigger: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
