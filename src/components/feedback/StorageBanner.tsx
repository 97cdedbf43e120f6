import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppStores } from '../../hooks/useAppStores';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import { WarningBanner } from './WarningBanner';

/** Shows one banner. Unsaved changes take precedence, and cannot be dismissed. */
export function StorageBanner(): ReactElement | null {
  const { banners, hideBanner } = useStore(useAppStores().banners);
  const banner = banners.find(({ source }) => source === 'save') ?? banners[0];
  if (banner === undefined) return null;

  const retryAction = { label: COMMON_STRINGS.retry, onPress: banner.onRetry };
  const dismissAction = {
    label: COMMON_STRINGS.dismiss,
    onPress: (): void => hideBanner(banner.source),
  };
  return (
    <View style={styles.container}>
      <WarningBanner
        title={banner.title}
        message={banner.message}
        actions={banner.source === 'save' ? [retryAction] : [dismissAction, retryAction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING_SCALE.xs },
});
