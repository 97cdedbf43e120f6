import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useFontStyle } from '../../hooks/useFontStyle';
import type { TextVariant } from '../../theme/textStyles';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColorTokens();
  const { lineHeight, ...fontStyle } = useFontStyle(variant);
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondaryLabel}
      cursorColor={colors.tint}
      // A line height pushes the text of a single-line input off centre on iOS.
      style={[
        styles.input,
        fontStyle,
        inputProps.multiline && { lineHeight },
        { color: colors.label },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0 },
});
