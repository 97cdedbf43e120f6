import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DeferredMount } from '../../components/layout/DeferredMount';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ColorTokensContext, useColorTokens } from '../../hooks/useColorTokens';
import { resolveNoteColors } from '../../theme/resolveNoteColors';
import type { AppScreenProps } from '../AppRouteParams';
import { ChecklistView } from './checklist/ChecklistView';
import { EditorToolbar } from './EditorToolbar';
import { EditorHeader } from './header/EditorHeader';
import { TextEditView } from './text/TextEditView';
import { TextReadView } from './text/TextReadView';
import { useEditorLifecycle } from './useEditorLifecycle';
import { EditorSessionContext, useEditedNodeValue } from './useEditorSession';
import { VoicePanel } from './VoicePanel';

export function NodeEditorScreen(props: AppScreenProps<'NodeEditor'>): ReactElement {
  const session = useEditorLifecycle(props);
  const { scheme } = useColorTokens();
  const colors = useEditedNodeValue(session, (node) => resolveNoteColors(node, scheme));
  const isList = useStore(session.draft, (state) => state.isList);
  const isEditing = useStore(session.cursor, (state) => state.activeField !== null);
  const [findQuery, setFindQuery] = useState(props.route.params.searchQuery ?? null);

  useEffect(() => {
    if (isEditing) setFindQuery(null);
  }, [isEditing]);

  const openFindBar = useCallback(() => {
    session.finishEditing();
    setFindQuery('');
  }, [session]);

  const findProps = { findQuery, onFindQueryChange: setFindQuery };
  return (
    <EditorSessionContext value={session}>
      <ColorTokensContext value={colors}>
        <EditorHeader onFind={openFindBar} />
        <ScreenFrame footer={findQuery === null && <EditorToolbar />}>
          <DeferredMount isImmediate={props.route.params.startsEditing}>
            {isList && <ChecklistView {...findProps} />}
            {!isList && (isEditing ? <TextEditView /> : <TextReadView {...findProps} />)}
          </DeferredMount>
          <VoicePanel />
        </ScreenFrame>
      </ColorTokensContext>
    </EditorSessionContext>
  );
}
