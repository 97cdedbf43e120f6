import { createContext, useContext } from 'react';
import { LIGHT_COLOR_TOKENS, type ColorTokens } from '../theme/colorTokens';

/** Holds the theme's tokens, or a node's own inside its card and its editor. */
export const ColorTokensContext = createContext<ColorTokens>(LIGHT_COLOR_TOKENS);

export function useColorTokens(): ColorTokens {
  return useContext(ColorTokensContext);
}
