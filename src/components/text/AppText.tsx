import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFontStyle } from '../../hooks/useFontStyle';
import type { TextVariant } from '../../theme/textStyles';

export type TextTone = 'label' | 'secondaryLabel' | 'linkLabel' | 'dangerLabel' | 'buttonLabel';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

export function AppText({
  variant = 'body',
  tone = 'label',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const color = useColorTokens()[tone];
  return <Text style={[useFontStyle(variant), { color }, style]} {...textProps} />;
}
