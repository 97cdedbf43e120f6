import {
  type MenuAction as NativeMenuAction,
  MenuView,
  type NativeActionEvent,
} from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { type AccessibilityProps, Platform, useColorScheme } from 'react-native';
import type { MenuAction, MenuItem, PopupMenuProps } from '../services/PopupMenu';
import { COLOR_TOKENS, type ColorTokens } from '../theme/colorTokens';

// Built from titles, not indexes: Android keeps showing the old items when they change while the
// menu is open.
function getActionId(item: MenuItem, action: MenuAction): string {
  return JSON.stringify([item.title, action.title]);
}

function getActionColor(action: MenuAction, colors: ColorTokens): string {
  if (action.isDisabled) return colors.decoration;
  return action.isDestructive ? colors.dangerLabel : colors.label;
}

function getCheckState({ isChecked }: MenuAction): NativeMenuAction['state'] {
  if (isChecked === undefined) return undefined;
  return isChecked ? 'on' : 'off';
}

// The new architecture draws a symbol without an imageColor as transparent.
function getSymbolProps(item: MenuItem, color: string): Partial<NativeMenuAction> {
  return Platform.OS === 'ios' ? { image: item.symbolName, imageColor: color } : {};
}

function toNativeAction(item: MenuItem, action: MenuAction, colors: ColorTokens): NativeMenuAction {
  const color = getActionColor(action, colors);
  return {
    id: getActionId(item, action),
    title: action.title,
    titleColor: color,
    state: getCheckState(action),
    attributes: {
      disabled: action.isDisabled ?? false,
      // On Android this attribute replaces titleColor with a pure red of low contrast.
      destructive: Platform.OS === 'ios' && action.isDestructive === true,
    },
    ...getSymbolProps(action, color),
  };
}

function toNativeItem(item: MenuItem, colors: ColorTokens): NativeMenuAction {
  if (!('actions' in item)) return toNativeAction(item, item, colors);
  return {
    title: item.title,
    subactions: item.actions.map((action) => toNativeAction(item, action, colors)),
    ...getSymbolProps(item, colors.label),
  };
}

export function DevicePopupMenu({ label, items, children }: PopupMenuProps): ReactElement {
  const themeVariant = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLOR_TOKENS[themeVariant];

  // MenuView forwards these to its native view, although its type omits them.
  const accessibilityProps: AccessibilityProps = {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: label,
  };

  function handlePressAction({ nativeEvent }: NativeActionEvent): void {
    for (const item of items) {
      const actions = 'actions' in item ? item.actions : [item];
      const selectedAction = actions.find(
        (action) => getActionId(item, action) === nativeEvent.event,
      );
      selectedAction?.onSelect();
    }
  }

  return (
    <MenuView
      // Android reads the theme when it creates the view.
      key={themeVariant}
      themeVariant={themeVariant}
      actions={items.map((item) => toNativeItem(item, colors))}
      onPressAction={handlePressAction}
      isAnchoredToRight
      {...accessibilityProps}
    >
      {children}
    </MenuView>
  );
}
