import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getListProgress } from '../../domain/listLine';
import { getExcerpt } from '../../domain/nodePreview';
import { getChildIds } from '../../domain/nodeTree';
import type { Snippet } from '../../domain/search/buildSnippet';
import type { TextRange } from '../../domain/textRange';
import type { TreeNode } from '../../domain/treeNode';
import { ColorTokensContext, useColorTokens } from '../../hooks/useColorTokens';
import { useTreeStore } from '../../hooks/useTreeStore';
import { formatCardDate } from '../../strings/formatDate';
import { formatNodeTitle, NODE_STRINGS } from '../../strings/nodeStrings';
import { CORNER_RADII, FLOATING_SHADOW, SPACING_SCALE } from '../../theme/layoutTokens';
import { resolveNoteColors } from '../../theme/resolveNoteColors';
import { SelectionMark } from '../controls/SelectionMark';
import { TouchTarget, type TouchTargetProps } from '../controls/TouchTarget';
import { AppText } from '../text/AppText';
import { IconCaption } from '../text/IconCaption';
import { MarkedText } from '../text/MarkedText';
import { KeywordBadges } from './KeywordBadges';
import { ListProgressBar } from './ListProgressBar';
import { NodeTile } from './NodeTile';

const BORDER_WIDTH = 2;

export interface SearchMatch {
  readonly titleRanges: readonly TextRange[];
  readonly snippet: Snippet;
  readonly path: string;
}

interface NodeCardProps extends Omit<TouchTargetProps, 'label' | 'style'> {
  node: TreeNode;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  isLifted?: boolean;
  searchMatch?: SearchMatch;
}

export function NodeCard({
  node,
  isSelected,
  isLifted = false,
  searchMatch,
  ...targetProps
}: NodeCardProps): ReactElement {
  const themeColors = useColorTokens();
  const colors = resolveNoteColors(node, themeColors.scheme);
  const childCount = useTreeStore(({ notebook }) => getChildIds(notebook.tree, node.id).length);
  const isFolder = node.kind === 'folder';
  const isChecklist = node.isList && !isFolder && searchMatch === undefined;
  const progress = useMemo(
    () => (isChecklist ? getListProgress(node.body) : null),
    [isChecklist, node.body],
  );

  const title = formatNodeTitle(node);
  const date = formatCardDate(node.modifiedAt);
  const excerpt = searchMatch?.snippet.text ?? (isFolder ? '' : getExcerpt(node));
  const itemCount = NODE_STRINGS.formatItemCount(childCount);
  const spokenDetails = [
    NODE_STRINGS.kindNames[node.kind],
    isFolder ? itemCount : excerpt,
    progress && NODE_STRINGS.formatProgress(progress),
    searchMatch?.path,
    date,
  ];

  return (
    <ColorTokensContext value={colors}>
      <TouchTarget
        role={isSelected === undefined ? 'button' : 'checkbox'}
        label={title}
        accessibilityHint={spokenDetails.filter(Boolean).join('. ')}
        aria-checked={isSelected}
        style={[
          styles.card,
          {
            backgroundColor: colors.surface,
            borderColor: isSelected ? themeColors.tint : colors.surface,
          },
          isLifted && [styles.lifted, { borderColor: colors.separator }],
        ]}
        {...targetProps}
      >
        <NodeTile node={node} />
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <MarkedText
              variant="cardTitle"
              text={title}
              matchRanges={searchMatch?.titleRanges}
              numberOfLines={2}
              style={styles.title}
            />
            {isSelected === undefined && (
              <AppText variant="caption" tone="secondaryLabel">
                {date}
              </AppText>
            )}
          </View>
          {excerpt !== '' && (
            <MarkedText
              variant="excerpt"
              tone="secondaryLabel"
              text={excerpt}
              matchRanges={searchMatch?.snippet.matchRanges}
              numberOfLines={isChecklist ? 1 : 2}
            />
          )}
          {isFolder && !searchMatch && (
            <IconCaption
              icon={Folder}
              variant="excerpt"
              text={itemCount}
              accessory={
                isSelected === undefined && <ChevronRight size={16} color={colors.decoration} />
              }
            />
          )}
          {progress && <ListProgressBar progress={progress} />}
          <KeywordBadges nodeId={node.id} />
          {searchMatch && (
            <View style={styles.path}>
              <IconCaption icon={Folder} variant="caption" text={searchMatch.path} />
            </View>
          )}
        </View>
        {isSelected !== undefined && (
          <View style={styles.selectionMark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </TouchTarget>
    </ColorTokensContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: SPACING_SCALE.md,
    padding: SPACING_SCALE.md - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: CORNER_RADII.card,
  },
  lifted: { opacity: 1, boxShadow: FLOATING_SHADOW },
  content: { flex: 1, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING_SCALE.sm },
  title: { flex: 1 },
  path: { marginTop: 6 },
  selectionMark: { marginTop: SPACING_SCALE.sm },
});
