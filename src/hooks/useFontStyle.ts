import { createContext, useContext } from 'react';
import { getFontStyle, type FontStyle, type TextVariant } from '../theme/textStyles';

export const NoteTextScaleContext = createContext(1);

export function useFontStyle(variant: TextVariant): FontStyle {
  return getFontStyle(variant, useContext(NoteTextScaleContext));
}
