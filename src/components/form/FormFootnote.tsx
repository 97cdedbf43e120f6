import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';

interface FormFootnoteProps {
  text: string;
}

export function FormFootnote({ text }: FormFootnoteProps): ReactElement {
  return (
    <AppText variant="footnote" tone="secondaryLabel" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING_SCALE.lg, paddingTop: SPACING_SCALE.sm },
});
