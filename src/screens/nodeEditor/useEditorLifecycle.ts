import { useEffect, useLayoutEffect, useState } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { createEditorSession, type EditorSession } from '../../stores/editor/createEditorSession';
import type { AppScreenProps } from '../AppRouteParams';

/** Creates the screen's session, and saves it on leaving, backgrounding and locking. */
export function useEditorLifecycle({
  route,
  navigation,
}: AppScreenProps<'NodeEditor'>): EditorSession {
  const { nodeId, newNote, startsEditing } = route.params;
  const stores = useAppStores();
  const [session] = useState(() => createEditorSession(stores, nodeId, newNote));

  useLayoutEffect(() => {
    // After unlocking, the editor can mount below another screen.
    if (!startsEditing || !navigation.isFocused()) return;
    // Opening an existing list must not append an item to it.
    const { isList, history } = session.draft.getState();
    if (!isList || history.current.body === '') session.startEditing();
  }, [navigation, session, startsEditing]);

  useEffect(() => {
    const { saveDraft, clearHistory } = session.draft.getState();

    const subscriptions = [
      stores.services.appLifecycle.subscribe(saveDraft),
      navigation.addListener('blur', session.finishEditing),
      navigation.addListener('beforeRemove', () => {
        session.finishEditing();
        session.editedNode.discardIfBlank();
        void stores.writeQueue.flushPendingWrites();
      }),
    ];
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      session.finishEditing();
      clearHistory();
    };
  }, [navigation, session, stores]);

  return session;
}
