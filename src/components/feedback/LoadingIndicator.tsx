import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColorTokens } from '../../hooks/useColorTokens';
import { COMMON_STRINGS } from '../../strings/commonStrings';

export function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={COMMON_STRINGS.loading}
      size="large"
      color={useColorTokens().tint}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
