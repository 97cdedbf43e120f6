import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { AppText } from '../text/AppText';
import { HeaderTextButton } from './HeaderTextButton';

interface StandaloneHeaderProps {
  title: string;
  /** Also called for Android Back. */
  onCancel: () => void;
}

/** The header of a screen outside the navigator. */
export function StandaloneHeader({ title, onCancel }: StandaloneHeaderProps): ReactElement {
  useAndroidBack(onCancel);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <HeaderTextButton label={COMMON_STRINGS.cancel} onPress={onCancel} />
      </View>
      <AppText role="heading" variant="header" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING_SCALE.xs,
  },
  side: { minWidth: 80 },
  title: { flex: 1, textAlign: 'center' },
});
