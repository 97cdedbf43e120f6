import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { FormSectionTitle } from '../../components/form/FormSectionTitle';
import { useColorTokens } from '../../hooks/useColorTokens';
import { getTranslucentFill } from '../../theme/colorTokens';
import { findIcon } from '../../theme/icons/iconCatalog';
import { CORNER_RADII, ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { formatIconName, type IconRowData } from './listIconRows';

const CARD_PADDING = 6;

interface IconGridRowProps {
  row: IconRowData;
  columnCount: number;
  color: string;
  selectedId: string | undefined;
  onSelect: (iconId: string) => void;
}

export const IconGridRow = memo(function IconGridRow({
  row: { iconIds, groupTitle, endsGroup },
  columnCount,
  color,
  selectedId,
  onSelect,
}: IconGridRowProps): ReactElement {
  const colors = useColorTokens();
  const selectedStyle = { borderColor: color, backgroundColor: getTranslucentFill(color) };
  return (
    <View style={groupTitle !== null && styles.group}>
      {groupTitle !== null && <FormSectionTitle title={groupTitle} />}
      <View
        style={[
          styles.row,
          { backgroundColor: colors.surface },
          groupTitle !== null && styles.firstRow,
          endsGroup && styles.lastRow,
        ]}
      >
        {iconIds.map((iconId) => {
          const Icon = findIcon(iconId)?.default;
          const isSelected = iconId === selectedId;
          return (
            <TouchTarget
              key={iconId}
              role="radio"
              label={formatIconName(iconId)}
              aria-checked={isSelected}
              style={[styles.cell, { width: `${100 / columnCount}%` }, isSelected && selectedStyle]}
              onPress={() => onSelect(iconId)}
            >
              {Icon && <Icon size={ICON_SIZES.header} color={color} />}
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { paddingTop: SPACING_SCALE.lg },
  row: { flexDirection: 'row', paddingHorizontal: CARD_PADDING },
  firstRow: {
    paddingTop: CARD_PADDING,
    borderTopLeftRadius: CORNER_RADII.card,
    borderTopRightRadius: CORNER_RADII.card,
  },
  lastRow: {
    paddingBottom: CARD_PADDING,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
  cell: {
    height: 52,
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CORNER_RADII.field,
  },
});
