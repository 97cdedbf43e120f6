import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { TouchTarget } from '../../src/components/controls/TouchTarget';
import { AppText } from '../../src/components/text/AppText';
import { ColorTokensContext, useColorTokens } from '../../src/hooks/useColorTokens';
import type { MenuAction, MenuItem, PopupMenuProps } from '../../src/services/PopupMenu';
import { COLOR_TOKENS } from '../../src/theme/colorTokens';
import {
  CORNER_RADII,
  FLOATING_SHADOW,
  ICON_SIZES,
  SPACING_SCALE,
} from '../../src/theme/layoutTokens';

/** Every menu of the app is in the header, so this one always opens at the top right. */
export function FakePopupMenu({ label, items, children }: PopupMenuProps): ReactElement {
  const colors = COLOR_TOKENS[useColorTokens().scheme];
  const [openItems, setOpenItems] = useState<readonly MenuItem[] | null>(null);
  const [selectedAction, setSelectedAction] = useState<MenuAction | null>(null);

  // A closing Modal takes the focus back, so the action runs after it has closed.
  useEffect(() => {
    selectedAction?.onSelect();
  }, [selectedAction]);

  function selectItem(item: MenuItem): void {
    setOpenItems('actions' in item ? item.actions : null);
    if ('onSelect' in item) setSelectedAction({ ...item });
  }

  function renderItem(item: MenuItem): ReactElement {
    const action = 'onSelect' in item ? item : undefined;
    return (
      <TouchTarget
        key={item.title}
        role="menuitem"
        label={item.title}
        disabled={action?.isDisabled}
        style={[styles.item, { borderColor: colors.separator }]}
        onPress={() => selectItem(item)}
      >
        <AppText tone={action?.isDestructive ? 'dangerLabel' : 'label'}>{item.title}</AppText>
        {action?.isChecked && <Check size={ICON_SIZES.field} color={colors.label} />}
        {action === undefined && (
          <ChevronRight size={ICON_SIZES.field} color={colors.secondaryLabel} />
        )}
      </TouchTarget>
    );
  }

  return (
    <>
      <TouchTarget label={label} onPress={() => setOpenItems(items)}>
        {children}
      </TouchTarget>
      {openItems !== null && (
        <Modal transparent onRequestClose={() => setOpenItems(null)}>
          <Pressable
            aria-hidden
            style={StyleSheet.absoluteFill}
            onPress={() => setOpenItems(null)}
          />
          <ColorTokensContext value={colors}>
            <View
              role="menu"
              style={[
                styles.menu,
                { backgroundColor: colors.scheme === 'dark' ? colors.controlFill : colors.surface },
              ]}
            >
              {openItems.map(renderItem)}
            </View>
          </ColorTokensContext>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    top: 56,
    right: SPACING_SCALE.md,
    width: 220,
    borderRadius: CORNER_RADII.card,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -1,
    paddingHorizontal: SPACING_SCALE.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
