import { useEffect, useMemo, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { splitBlockLines, splitTextBlocks } from '../../../domain/splitTextBlocks';
import { clipRanges, type TextRange } from '../../../domain/textRange';
import { useScrollToIndex } from '../../../hooks/useScrollToIndex';
import { EDITOR_STRINGS } from '../../../strings/editorStrings';
import { EDITOR_MARGIN, SPACING_SCALE } from '../../../theme/layoutTokens';
import { FindBar } from '../find/FindBar';
import { useFindInNote, type FindProps } from '../find/useFindInNote';
import { LinkedText } from '../LinkedText';
import { NodeHeading } from '../NodeHeading';
import { useDraftContent, useEditedNodeValue, useEditorSession } from '../useEditorSession';

export function TextReadView(findProps: FindProps): ReactElement {
  const session = useEditorSession();
  const kind = useEditedNodeValue(session, (node) => node.kind);
  const body = useDraftContent('body');
  const blocks = useMemo(() => splitTextBlocks(body), [body]);
  const findState = useFindInNote(body, findProps);
  const { matchRanges, currentMatch } = findState;
  const { scrollToIndex, listProps } = useScrollToIndex<TextRange>();

  useEffect(() => {
    if (currentMatch === undefined) return;
    const blockIndex = blocks.findIndex(({ endIndex }) => endIndex > currentMatch.startIndex);
    const block = blocks[blockIndex];
    if (block === undefined) return;
    // Aligning the same fraction of the block and of the list shows the match in a block of any height.
    const fraction =
      (currentMatch.startIndex - block.startIndex) / (block.endIndex - block.startIndex);
    scrollToIndex(blockIndex, fraction);
  }, [blocks, currentMatch, scrollToIndex]);

  function renderBlock({ item: block }: { item: TextRange }): ReactElement {
    return (
      <View>
        {splitBlockLines(body, block).map((line) => (
          <LinkedText
            key={line.startIndex}
            text={body.slice(line.startIndex, line.endIndex) || ' '}
            matchRanges={clipRanges(matchRanges, line)}
            onPress={() => session.bodyActions.moveCursorToIndex(line.endIndex)}
          />
        ))}
      </View>
    );
  }

  return (
    <>
      <FlatList
        {...listProps}
        data={blocks}
        keyExtractor={(block) => String(block.startIndex)}
        renderItem={renderBlock}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<NodeHeading />}
        ListHeaderComponentStyle={styles.heading}
        ListFooterComponent={
          <Pressable
            aria-hidden
            focusable={false}
            style={styles.blankArea}
            onPress={session.startEditing}
          >
            {body === '' && (
              <AppText variant="noteBody" tone="secondaryLabel">
                {EDITOR_STRINGS.bodyPlaceholders[kind]}
              </AppText>
            )}
          </Pressable>
        }
        ListFooterComponentStyle={styles.blankArea}
        contentContainerStyle={styles.content}
      />
      <FindBar {...findProps} findState={findState} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: EDITOR_MARGIN },
  heading: { marginBottom: SPACING_SCALE.md },
  blankArea: { flexGrow: 1, minHeight: 64 },
});
