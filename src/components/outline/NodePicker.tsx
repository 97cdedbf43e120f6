import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagePadding } from '../../hooks/usePagePadding';
import { BRANCH_STRINGS } from '../../strings/branchStrings';
import { SEARCH_STRINGS } from '../../strings/searchStrings';
import { SPACING_SCALE } from '../../theme/layoutTokens';
import { SearchField } from '../controls/SearchField';
import { FormFootnote } from '../form/FormFootnote';
import { DeferredMount } from '../layout/DeferredMount';
import { NodePickerList, type NodePickerListProps } from './NodePickerList';

interface NodePickerProps extends Omit<NodePickerListProps, 'query'> {
  hint?: string;
}

/** The whole tree as one virtualized, expandable, searchable list. */
export function NodePicker({ hint, ...listProps }: NodePickerProps): ReactElement {
  const pagePadding = usePagePadding();
  const [query, setQuery] = useState('');
  // Re-rendering the rows must not delay a keystroke.
  const deferredQuery = useDeferredValue(query);
  const isFolderPicker = listProps.selectableKind === 'folder';

  return (
    <View style={[styles.picker, pagePadding]}>
      <SearchField
        label={isFolderPicker ? BRANCH_STRINGS.searchFolders : SEARCH_STRINGS.searchNotes}
        value={query}
        onChangeText={setQuery}
      />
      <DeferredMount>
        <NodePickerList query={deferredQuery} {...listProps} />
        {hint !== undefined && <FormFootnote text={hint} />}
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, paddingTop: SPACING_SCALE.xs },
});
