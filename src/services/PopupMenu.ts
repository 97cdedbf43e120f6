import type { ReactNode } from 'react';

interface MenuEntry {
  /** Unique within its menu. */
  readonly title: string;
  /** The SF Symbol that iOS shows beside the title. Android menus have no icons. */
  readonly symbolName?: string;
}

export interface MenuAction extends MenuEntry {
  readonly onSelect: () => void;
  readonly isChecked?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
}

export interface Submenu extends MenuEntry {
  readonly actions: readonly MenuAction[];
}

export type MenuItem = MenuAction | Submenu;

export interface PopupMenuProps {
  /** The accessibility label of the trigger, which has the button role. */
  label: string;
  items: readonly MenuItem[];
  /** The trigger's content. It must not handle touches itself. */
  children: ReactNode;
}
