import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { CORNER_RADII, ICON_SIZES, MIN_TOUCH_SIZE, SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { AppTextInput, type AppTextInputProps } from '../text/AppTextInput';
import { ErrorText } from '../text/ErrorText';

export interface TextFieldProps extends AppTextInputProps {
  icon?: LucideIcon;
  accessory?: ReactNode;
  errorMessage?: string | null;
  /** For a field inside a dialog or a sheet, whose background is the surface colour already. */
  isOnSurface?: boolean;
  /** Shows the label above the field, instead of as its placeholder. */
  hasVisibleLabel?: boolean;
}

export function TextField({
  icon: Icon,
  accessory,
  errorMessage,
  isOnSurface = false,
  hasVisibleLabel = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColorTokens();
  const backgroundColor = isOnSurface ? colors.controlFill : colors.surface;
  return (
    <View style={styles.container}>
      {hasVisibleLabel && (
        <AppText aria-hidden variant="footnote" tone="secondaryLabel">
          {inputProps.label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          { backgroundColor, borderColor: errorMessage ? colors.dangerLabel : backgroundColor },
          !accessory && styles.fieldWithoutAccessory,
        ]}
      >
        {Icon && <Icon size={ICON_SIZES.field} color={colors.secondaryLabel} />}
        <AppTextInput
          placeholder={hasVisibleLabel ? '' : inputProps.label}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {/* A read-only field's message is a countdown, which would be announced every second. */}
      {errorMessage ? (
        <ErrorText message={errorMessage} isAnnounced={!inputProps.readOnly} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING_SCALE.sm,
    paddingStart: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.field,
    borderWidth: 1,
  },
  fieldWithoutAccessory: { paddingEnd: SPACING_SCALE.md },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
