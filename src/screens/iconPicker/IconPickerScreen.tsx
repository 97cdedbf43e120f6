import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorPalette, createHuePresets } from '../../components/colors/ColorPalette';
import { ActionButton } from '../../components/controls/ActionButton';
import { SearchField } from '../../components/controls/SearchField';
import { HeaderTextButton } from '../../components/layout/HeaderTextButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useTreeNode, useTreeStore } from '../../hooks/useTreeStore';
import { COLOR_STRINGS, PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { HUES } from '../../theme/hues';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppScreenProps } from '../AppRouteParams';
import { IconGrid } from './IconGrid';
import { PictureControls } from './PictureControls';

// With the custom swatch, this many fill one row of a phone.
const PRESET_COUNT = 7;
const ICON_COLOR_PRESETS = createHuePresets(({ accent }) => ({
  value: accent,
  fillColor: accent,
})).slice(0, PRESET_COUNT);

export function IconPickerScreen({
  route,
  navigation,
}: AppScreenProps<'IconPicker'>): ReactElement {
  const { nodeId } = route.params;
  const node = useTreeNode(nodeId);
  const updateNode = useTreeStore((state) => state.updateNode);
  const [iconId, setIconId] = useState(node?.iconId ?? null);
  const [chosenColor, setChosenColor] = useState(node?.iconColor ?? null);
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shownColor = chosenColor ?? HUES.blue.accent;

  function saveIcon(): void {
    updateNode(nodeId, { iconId, iconColor: iconId === null ? chosenColor : shownColor });
    navigation.goBack();
  }

  function clearIcon(): void {
    setIconId(null);
    setChosenColor(null);
  }

  return (
    <ScreenFrame>
      <ScreenHeader
        title={PICTURE_STRINGS.pickerTitle}
        onCancel={() => navigation.goBack()}
        rightItems={<HeaderTextButton isPrimary label={COMMON_STRINGS.done} onPress={saveIcon} />}
      />
      <IconGrid
        query={query}
        color={shownColor}
        selectedId={iconId}
        onSelect={setIconId}
        header={
          <View style={styles.header}>
            <PictureControls nodeId={nodeId} />
            <View style={styles.searchRow}>
              <View style={styles.searchField}>
                <SearchField
                  label={PICTURE_STRINGS.searchIcons}
                  value={query}
                  onChangeText={setQuery}
                />
              </View>
              {iconId !== null && (
                <ActionButton
                  appearance="plain"
                  label={PICTURE_STRINGS.noIcon}
                  onPress={clearIcon}
                />
              )}
            </View>
            <ColorPalette
              label={COLOR_STRINGS.icon}
              presets={ICON_COLOR_PRESETS}
              value={shownColor}
              isPickerOpen={isPickerOpen}
              onPickerOpenChange={setIsPickerOpen}
              onChange={setChosenColor}
            />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  searchField: { flex: 1, minWidth: '60%' },
  header: { gap: SPACING_SCALE.md, paddingTop: SPACING_SCALE.sm },
});
