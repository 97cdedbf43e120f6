import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColorTokens } from '../../hooks/useColorTokens';
import type { NoticeAction } from '../../stores/createNoticeStore';
import { HUES } from '../../theme/hues';
import { CORNER_RADII, ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';
import { TouchTarget } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';

interface WarningBannerProps {
  title: string;
  message: string;
  actions: readonly NoticeAction[];
}

export function WarningBanner({ title, message, actions }: WarningBannerProps): ReactElement {
  const { scheme } = useColorTokens();
  const color = HUES.orange.text[scheme];
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: HUES.orange.background[scheme] }]}>
      <TriangleAlert size={ICON_SIZES.toolbar} color={color} />
      <View style={styles.content}>
        <AppText variant="emphasis" style={{ color }}>
          {title}
        </AppText>
        <AppText variant="footnote" style={{ color }}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TouchTarget key={label} label={label} onPress={onPress}>
              <AppText variant="emphasis" style={{ color }}>
                {label}
              </AppText>
            </TouchTarget>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING_SCALE.md,
    paddingTop: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.lg,
    borderRadius: CORNER_RADII.card,
  },
  content: { flex: 1 },
  actions: {
    minHeight: SPACING_SCALE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING_SCALE.xl,
  },
});
