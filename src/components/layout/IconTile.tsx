import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTranslucentFill } from '../../theme/colorTokens';
import { CORNER_RADII, ICON_SIZES } from '../../theme/layoutTokens';

export const TILE_SHAPE = { width: 40, height: 40, borderRadius: CORNER_RADII.field } as const;

interface IconTileProps {
  icon: LucideIcon;
  color: string;
}

export const IconTile = memo(function IconTile({ icon: Icon, color }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTranslucentFill(color) }]}>
      <Icon size={ICON_SIZES.toolbar} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { ...TILE_SHAPE, alignItems: 'center', justifyContent: 'center' },
});
