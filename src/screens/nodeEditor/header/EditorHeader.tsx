import { useMemo, type ReactElement } from 'react';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EditorSessionContext, useEditorSession } from '../useEditorSession';
import { EditorHeaderItems } from './EditorHeaderItems';

interface EditorHeaderProps {
  onFind: () => void;
}

/** The items subscribe to the session themselves: new header options re-render the navigator. */
export function EditorHeader({ onFind }: EditorHeaderProps): ReactElement {
  const session = useEditorSession();
  const items = useMemo(
    () => (
      <EditorSessionContext value={session}>
        <EditorHeaderItems onFind={onFind} />
      </EditorSessionContext>
    ),
    [session, onFind],
  );
  return <ScreenHeader title="" rightItems={items} />;
}
