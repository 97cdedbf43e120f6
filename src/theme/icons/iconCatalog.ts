import { FOOD_ICONS } from './foodIcons';
import { HEALTH_ICONS } from './healthIcons';
import { HOME_ICONS } from './homeIcons';
import type { IconModule } from './IconModule';
import { LEARNING_ICONS } from './learningIcons';
import { LEISURE_ICONS } from './leisureIcons';
import { NATURE_ICONS } from './natureIcons';
import { SHOPPING_ICONS } from './shoppingIcons';
import { SYMBOLS_ICONS } from './symbolsIcons';
import { TRAVEL_ICONS } from './travelIcons';
import { WORK_ICONS } from './workIcons';

export const ICON_GROUPS = {
  work: WORK_ICONS,
  home: HOME_ICONS,
  travel: TRAVEL_ICONS,
  food: FOOD_ICONS,
  shopping: SHOPPING_ICONS,
  health: HEALTH_ICONS,
  learning: LEARNING_ICONS,
  leisure: LEISURE_ICONS,
  nature: NATURE_ICONS,
  symbols: SYMBOLS_ICONS,
} as const;

export type IconGroupName = keyof typeof ICON_GROUPS;

const ICONS_BY_ID = new Map(Object.values(ICON_GROUPS).flatMap((icons) => Object.entries(icons)));

/** An imported node can have an iconId that is not in the catalog. */
export function findIcon(iconId: string | null): IconModule | undefined {
  return iconId === null ? undefined : ICONS_BY_ID.get(iconId);
}
