import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_KEYWORD_LENGTH, normalizeKeywordName, type Keyword } from '../../domain/keyword';
import { getKeywordIds } from '../../domain/notebook';
import { planKeywordAddition } from '../../domain/planKeywordEdits';
import { foldText } from '../../domain/search/foldText';
import { useAllKeywords } from '../../hooks/useKeywords';
import { useTreeStore } from '../../hooks/useTreeStore';
import { KEYWORD_STRINGS } from '../../strings/keywordStrings';
import { getKeywordHue } from '../../theme/hues';
import { Chip, CHIP_GROUP_STYLE } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { TextField } from '../controls/TextField';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';

const MAX_SUGGESTION_COUNT = 24;

interface KeywordEditorProps {
  nodeIds: readonly string[];
}

/** Lists the keywords that all the nodes have, and adds or removes a keyword on all of them. */
export function KeywordEditor({ nodeIds }: KeywordEditorProps): ReactElement {
  const { notebook, applyChange } = useTreeStore((state) => state);
  const allKeywords = useAllKeywords();
  const [input, setInput] = useState('');
  const typedName = normalizeKeywordName(input);
  const isTooLong = typedName.length > MAX_KEYWORD_LENGTH;
  const canAddTypedName = typedName !== '' && !isTooLong;

  const commonKeywords = allKeywords.filter(({ id }) =>
    nodeIds.every((nodeId) => getKeywordIds(notebook, nodeId).includes(id)),
  );
  const foldedName = foldText(typedName);
  const suggestions = allKeywords
    .filter(
      (keyword) => !commonKeywords.includes(keyword) && foldText(keyword.name).includes(foldedName),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  // Matching suggestions must stay visible above the keyboard.
  const showsOnlySuggestions = typedName !== '' && suggestions.length > 0;

  function addKeyword(name: string): void {
    applyChange(planKeywordAddition(notebook, nodeIds, name));
    setInput('');
  }

  function addTypedKeyword(): void {
    if (canAddTypedName) addKeyword(typedName);
  }

  function removeKeyword(keyword: Keyword): void {
    applyChange({
      removed: { nodeKeywords: nodeIds.map((nodeId) => ({ nodeId, keywordId: keyword.id })) },
    });
  }

  return (
    <BottomSheet title={KEYWORD_STRINGS.title} onClose={addTypedKeyword}>
      <TextField
        isOnSurface
        icon={Tag}
        label={KEYWORD_STRINGS.addKeyword}
        value={input}
        errorMessage={isTooLong ? KEYWORD_STRINGS.nameTooLong : null}
        autoFocus={allKeywords.length === 0}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        accessory={
          <IconButton
            icon={Plus}
            label={KEYWORD_STRINGS.add}
            disabled={!canAddTypedName}
            onPress={addTypedKeyword}
          />
        }
        onChangeText={setInput}
        onSubmitEditing={addTypedKeyword}
      />
      {commonKeywords.length > 0 && !showsOnlySuggestions && (
        <View style={CHIP_GROUP_STYLE}>
          {commonKeywords.map((keyword) => (
            <Chip
              key={keyword.id}
              text={keyword.name}
              label={KEYWORD_STRINGS.formatRemove(keyword.name)}
              hue={getKeywordHue(keyword.id)}
              icon={X}
              onPress={() => removeKeyword(keyword)}
            />
          ))}
        </View>
      )}
      {(suggestions.length > 0 || allKeywords.length === 0) && (
        <View>
          <AppText variant="footnote" tone="secondaryLabel">
            {allKeywords.length === 0
              ? KEYWORD_STRINGS.firstKeywordHint
              : KEYWORD_STRINGS.suggestions}
          </AppText>
          <View style={CHIP_GROUP_STYLE}>
            {suggestions.map(({ id, name }) => (
              <Chip
                key={id}
                text={name}
                hue={getKeywordHue(id)}
                icon={Plus}
                onPress={() => addKeyword(name)}
              />
            ))}
          </View>
        </View>
      )}
    </BottomSheet>
  );
}
