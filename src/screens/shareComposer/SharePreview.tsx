import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { FormFootnote } from '../../components/form/FormFootnote';
import { FormSectionTitle } from '../../components/form/FormSectionTitle';
import { AppText } from '../../components/text/AppText';
import type { ShareText } from '../../domain/buildShareText';
import { splitTextBlocks } from '../../domain/splitTextBlocks';
import { useColorTokens } from '../../hooks/useColorTokens';
import { MAX_SHARED_TEXT_LENGTH } from '../../stores/createShareActions';
import { COMMON_STRINGS } from '../../strings/commonStrings';
import { SHARE_STRINGS } from '../../strings/shareStrings';
import { CORNER_RADII, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';

interface SharePreviewProps {
  /** Null while the first text is being built. */
  shareText: ShareText | null;
  header: ReactElement;
}

export function SharePreview({ shareText, header }: SharePreviewProps): ReactElement {
  const colors = useColorTokens();
  const text = shareText?.text ?? '';
  const blocks = useMemo(() => splitTextBlocks(text), [text]);
  const surfaceStyle = { backgroundColor: colors.surface };

  return (
    <FlatList
      data={blocks}
      keyExtractor={(_block, index) => String(index)}
      renderItem={({ item: block }) => (
        <AppText variant="excerpt" style={[styles.block, surfaceStyle]}>
          {text.slice(block.startIndex, block.endIndex)}
        </AppText>
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      ListHeaderComponent={
        <>
          {header}
          {text.length > MAX_SHARED_TEXT_LENGTH && <FormFootnote text={SHARE_STRINGS.sentAsFile} />}
          <View style={styles.title}>
            <FormSectionTitle
              title={SHARE_STRINGS.preview}
              details={shareText ? SHARE_STRINGS.formatNoteCount(shareText.nodeCount) : undefined}
            />
          </View>
          <View style={[styles.cardTop, surfaceStyle]} />
        </>
      }
      ListEmptyComponent={
        <View style={[styles.block, surfaceStyle]}>
          {shareText === null ? (
            <ActivityIndicator aria-label={COMMON_STRINGS.loading} color={colors.tint} />
          ) : (
            <AppText variant="excerpt" tone="secondaryLabel">
              {SHARE_STRINGS.emptyPreview}
            </AppText>
          )}
        </View>
      }
      ListFooterComponent={<View style={[styles.cardBottom, surfaceStyle]} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING_SCALE.sm },
  title: { marginTop: SPACING_SCALE.lg },
  block: { paddingHorizontal: SPACING_SCALE.lg },
  cardTop: {
    height: SPACING_SCALE.lg,
    borderTopLeftRadius: CORNER_RADII.card,
    borderTopRightRadius: CORNER_RADII.card,
  },
  cardBottom: {
    height: SPACING_SCALE.lg,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
});
