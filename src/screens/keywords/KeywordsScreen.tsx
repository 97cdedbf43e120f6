import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyPlaceholder } from '../../components/feedback/EmptyPlaceholder';
import { IconTile } from '../../components/layout/IconTile';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { ConfirmationModal } from '../../components/overlays/ConfirmationModal';
import { NamePromptModal } from '../../components/overlays/NamePromptModal';
import { MAX_KEYWORD_LENGTH, type Keyword } from '../../domain/keyword';
import {
  countNodesByKeywordId,
  planKeywordDeletion,
  planKeywordRename,
} from '../../domain/planKeywordEdits';
import { useColorTokens } from '../../hooks/useColorTokens';
import { useAllKeywords } from '../../hooks/useKeywords';
import { useOverlays } from '../../hooks/useOverlays';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTreeStore } from '../../hooks/useTreeStore';
import { BRANCH_STRINGS } from '../../strings/branchStrings';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { NODE_STRINGS } from '../../strings/nodeStrings';
import { getKeywordHue } from '../../theme/hues';
import { CARD_GAP, ICON_SIZES, SPACING_SCALE } from '../../theme/layoutTokens';

export function KeywordsScreen(): ReactElement {
  const colors = useColorTokens();
  const { openOverlay } = useOverlays();
  const { notebook, applyChange } = useTreeStore((state) => state);
  const keywords = useAllKeywords();
  const nodeCountsByKeywordId = countNodesByKeywordId(notebook);

  function promptForName(keyword: Keyword): void {
    openOverlay(
      <NamePromptModal
        title={KEYWORD_STRINGS.renameTitle}
        message={KEYWORD_STRINGS.renameHint}
        fieldLabel={KEYWORD_STRINGS.name}
        initialName={keyword.name}
        maxLength={MAX_KEYWORD_LENGTH}
        tooLongMessage={KEYWORD_STRINGS.nameTooLong}
        confirmLabel={KEYWORD_STRINGS.rename}
        onConfirm={(name) => applyChange(planKeywordRename(notebook, keyword, name))}
      />,
    );
  }

  function confirmDelete(keyword: Keyword, nodeCount: number): void {
    openOverlay(
      <ConfirmationModal
        title={KEYWORD_STRINGS.formatDeleteQuestion(keyword.name)}
        message={KEYWORD_STRINGS.formatDeleteExplanation(nodeCount)}
        confirmLabel={BRANCH_STRINGS.delete}
        onConfirm={() => applyChange(planKeywordDeletion(notebook, keyword))}
      />,
    );
  }

  function renderKeyword({ item: keyword }: { item: Keyword }): ReactElement {
    const nodeCount = nodeCountsByKeywordId.get(keyword.id) ?? 0;
    return (
      <SummaryCard
        tile={<IconTile icon={Tag} color={getKeywordHue(keyword.id).accent} />}
        title={keyword.name}
        details={NODE_STRINGS.formatItemCount(nodeCount)}
        accessory={
          <View style={styles.buttons}>
            <IconButton
              icon={Pencil}
              label={KEYWORD_STRINGS.formatRename(keyword.name)}
              size={ICON_SIZES.toolbar}
              onPress={() => promptForName(keyword)}
            />
            <IconButton
              icon={Trash}
              label={KEYWORD_STRINGS.formatDelete(keyword.name)}
              size={ICON_SIZES.toolbar}
              color={colors.dangerLabel}
              onPress={() => confirmDelete(keyword, nodeCount)}
            />
          </View>
        }
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={KEYWORD_STRINGS.title} />
      <FlatList
        data={keywords}
        renderItem={renderKeyword}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={Tag}
            title={KEYWORD_STRINGS.emptyTitle}
            message={KEYWORD_STRINGS.emptyHint}
          />
        }
        contentContainerStyle={[styles.content, usePagePadding()]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingTop: SPACING_SCALE.sm },
  buttons: { flexDirection: 'row', margin: -SPACING_SCALE.xs },
});
