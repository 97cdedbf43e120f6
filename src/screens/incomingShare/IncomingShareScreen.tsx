import { useEffect, type ReactElement } from 'react';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { NewFolderButton } from '../../components/outline/NewFolderButton';
import { NodePicker } from '../../components/outline/NodePicker';
import { AppText } from '../../components/text/AppText';
import { truncateText } from '../../domain/textRange';
import type { FolderId } from '../../domain/treeNode';
import { useAppStores } from '../../hooks/useAppStores';
import { useColorTokens } from '../../hooks/useColorTokens';
import { INCOMING_SHARE_STRINGS } from '../../strings/shareStrings';
import { CORNER_RADII, PAGE_MARGIN, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppScreenProps } from '../AppRouteParams';

const TEXT_PREVIEW_LENGTH = 400;

export function IncomingShareScreen({ navigation }: AppScreenProps<'IncomingShare'>): ReactElement {
  const colors = useColorTokens();
  const { services, incomingShare } = useAppStores();
  const { share, saveShare, discardShare } = useStore(incomingShare);
  const { imagePaths = [], texts = [] } = share ?? {};
  const saveToFolder = (folderId: FolderId): void => void saveShare(folderId);

  // Locking unmounts the screen without removing its route, so the share keeps waiting.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void discardShare()),
    [navigation, discardShare],
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title={INCOMING_SHARE_STRINGS.title}
        onCancel={() => navigation.goBack()}
        rightItems={<NewFolderButton parentId={null} onCreate={saveToFolder} />}
      />
      {imagePaths.length > 0 && (
        <FlatList
          horizontal
          data={imagePaths}
          keyExtractor={(path) => path}
          renderItem={({ item: path }) => (
            <Image
              accessible
              aria-label={INCOMING_SHARE_STRINGS.sharedPhoto}
              source={{ uri: services.cacheFiles.getUri(path) }}
              resizeMethod="resize"
              style={[styles.thumbnail, { backgroundColor: colors.controlFill }]}
            />
          )}
          initialNumToRender={4}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.thumbnailList}
          contentContainerStyle={styles.thumbnails}
        />
      )}
      {texts.length > 0 && (
        <View style={[styles.textCard, { backgroundColor: colors.surface }]}>
          <AppText variant="message" numberOfLines={4}>
            {truncateText(texts.join('\n'), TEXT_PREVIEW_LENGTH)}
          </AppText>
        </View>
      )}
      <NodePicker
        selectableKind="folder"
        hint={
          imagePaths.length > 0 ? INCOMING_SHARE_STRINGS.photoHint : INCOMING_SHARE_STRINGS.textHint
        }
        onSelect={saveToFolder}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  thumbnailList: { flexGrow: 0, flexShrink: 0 },
  thumbnails: {
    gap: SPACING_SCALE.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING_SCALE.sm,
  },
  thumbnail: { width: 104, height: 104, borderRadius: CORNER_RADII.card },
  textCard: {
    marginHorizontal: PAGE_MARGIN,
    marginVertical: SPACING_SCALE.sm,
    padding: SPACING_SCALE.md,
    borderRadius: CORNER_RADII.card,
  },
});
