import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { TouchTarget, type TouchTargetProps } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';

// The native header has a fixed height.
const MAX_FONT_SCALE = 1.3;

interface HeaderTextButtonProps extends TouchTargetProps {
  isPrimary?: boolean;
}

export function HeaderTextButton({
  isPrimary = false,
  ...targetProps
}: HeaderTextButtonProps): ReactElement {
  return (
    <TouchTarget style={styles.button} {...targetProps}>
      <AppText
        variant={isPrimary ? 'header' : 'headerAction'}
        tone="linkLabel"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {targetProps.label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING_SCALE.md },
});
