import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip, CHIP_GROUP_STYLE } from '../../components/controls/Chip';
import { TouchTarget } from '../../components/controls/TouchTarget';
import { KeywordEditor } from '../../components/keywords/KeywordEditor';
import { NodePicture } from '../../components/nodes/NodePicture';
import { NodeTile } from '../../components/nodes/NodeTile';
import { AppText } from '../../components/text/AppText';
import { IconCaption } from '../../components/text/IconCaption';
import { useNodeKeywords } from '../../hooks/useKeywords';
import { useOverlays } from '../../hooks/useOverlays';
import { PICTURE_STRINGS } from '../../strings/appearanceStrings';
import { EDITOR_STRINGS } from '../../strings/editorStrings';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { getKeywordHue } from '../../theme/hues';
import { CORNER_RADII, SPACING_SCALE } from '../../theme/layoutTokens';
import type { AppNavigation } from '../AppRouteParams';
import { TitleInput } from './TitleInput';
import { useDraftContent, useEditedNode, useEditorSession } from './useEditorSession';

const MAX_CHIP_COUNT = 6;

/** The picture, title, date and keywords above a node's text or list. */
export const NodeHeading = memo(function NodeHeading(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { openOverlay } = useOverlays();
  const session = useEditorSession();
  const node = useEditedNode(session);
  const { imagePath } = node;
  const title = useDraftContent('title');
  const keywords = useNodeKeywords(node.id);
  const isEditingTitle = useStore(session.cursor, (state) => state.activeField === 'title');
  // The input stays mounted until a checklist item has the focus, which keeps the keyboard open.
  const wasEditingTitle = useDeferredValue(isEditingTitle);
  const openKeywordEditor = (): void => openOverlay(<KeywordEditor nodeIds={[node.id]} />);

  return (
    <View>
      {imagePath !== null && (
        <TouchTarget
          label={PICTURE_STRINGS.viewPicture}
          style={styles.pictureTarget}
          onPress={() => navigation.navigate('PictureViewer', { imagePath })}
        >
          <NodePicture imagePath={imagePath} usage="banner" style={styles.picture} />
        </TouchTarget>
      )}
      <View style={styles.titleRow}>
        {node.iconId !== null && imagePath === null && <NodeTile node={node} />}
        <View style={styles.title}>
          {isEditingTitle || wasEditingTitle ? (
            <TitleInput />
          ) : (
            <TouchTarget
              label={title || EDITOR_STRINGS.title}
              accessibilityHint={EDITOR_STRINGS.editHint}
              onPress={() => session.cursor.getState().moveCursor('title', title.length)}
            >
              <AppText variant="noteTitle" tone={title === '' ? 'secondaryLabel' : 'label'}>
                {title || EDITOR_STRINGS.title}
              </AppText>
            </TouchTarget>
          )}
        </View>
      </View>
      {(node.showModified || !node.isList) && (
        <IconCaption
          icon={Clock}
          variant="footnote"
          text={EDITOR_STRINGS.formatEdited(node.modifiedAt)}
        />
      )}
      <View style={CHIP_GROUP_STYLE}>
        {keywords.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
          <Chip
            key={id}
            text={name}
            hue={getKeywordHue(id)}
            icon="dot"
            onPress={openKeywordEditor}
          />
        ))}
        {keywords.length > MAX_CHIP_COUNT && (
          <Chip
            text={KEYWORD_STRINGS.formatMore(keywords.length - MAX_CHIP_COUNT)}
            onPress={openKeywordEditor}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pictureTarget: { marginTop: SPACING_SCALE.xs, marginBottom: SPACING_SCALE.sm },
  picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: CORNER_RADII.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING_SCALE.md, marginBottom: 2 },
  title: { flex: 1 },
});
