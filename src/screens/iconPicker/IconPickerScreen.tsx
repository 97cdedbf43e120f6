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

const ICON_COLOR_PRESETS = createHuePresets(({ accent }) => ({ value: accent, fillColor: accent }));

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

  function removeIcon(): void {
    updateNode(nodeId, { iconId: null, iconColor: null });
    navigation.goBack();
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
            {node?.iconId && node.imagePath === null ? (
              <ActionButton
                appearance="plain"
                label={PICTURE_STRINGS.removeIcon}
                onPress={removeIcon}
              />
            ) : null}
            <SearchField
              label={PICTURE_STRINGS.searchIcons}
              value={query}
              onChangeText={setQuery}
            />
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
  header: { gap: SPACING_SCALE.md, paddingTop: SPACING_SCALE.sm },
});
