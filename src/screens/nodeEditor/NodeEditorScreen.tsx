import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ColorTokensContext, useColorTokens } from '../../hooks/useColorTokens';
import { resolveNoteColors } from '../../theme/resolveNoteColors';
import type { AppScreenProps } from '../AppRouteParams';
import { ChecklistView } from './checklist/ChecklistView';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { TextEditView } from './text/TextEditView';
import { TextReadView } from './text/TextReadView';
import { useEditorLifecycle } from './useEditorLifecycle';
import { EditorSessionContext, useEditedNode } from './useEditorSession';
import { VoicePanel } from './VoicePanel';

export function NodeEditorScreen(props: AppScreenProps<'NodeEditor'>): ReactElement {
  const session = useEditorLifecycle(props);
  const colors = resolveNoteColors(useEditedNode(session), useColorTokens().scheme);
  const isList = useStore(session.draft, (state) => state.isList);
  const isEditing = useStore(session.cursor, (state) => state.activeField !== null);
  const [findQuery, setFindQuery] = useState(props.route.params.searchQuery ?? null);

  useEffect(() => {
    if (isEditing) setFindQuery(null);
  }, [isEditing]);

  function openFindBar(): void {
    session.finishEditing();
    setFindQuery('');
  }

  const findProps = { findQuery, onFindQueryChange: setFindQuery };
  return (
    <EditorSessionContext value={session}>
      <ColorTokensContext value={colors}>
        <EditorHeader isEditing={isEditing} onFind={openFindBar} />
        <ScreenFrame footer={findQuery === null && <EditorToolbar />}>
          {isList && <ChecklistView {...findProps} />}
          {!isList && (isEditing ? <TextEditView /> : <TextReadView {...findProps} />)}
          <VoicePanel />
        </ScreenFrame>
      </ColorTokensContext>
    </EditorSessionContext>
  );
}
