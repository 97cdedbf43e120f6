import type { LucideIcon, LucideIconData } from 'lucide-react-native';

/** A lucide icon module: the component for screens, and its shapes for the widget. */
export interface IconModule {
  readonly default: LucideIcon;
  readonly __iconData: LucideIconData;
}

/** The keys are stored in nodes as iconId, so they stay the same when lucide renames an icon. */
export type IconModulesById = Readonly<Record<string, IconModule>>;
