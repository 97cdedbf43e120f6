import { useMemo, type ReactElement } from 'react';
import { MarkedText, type MarkedTextProps } from '../../components/text/MarkedText';
import { detectLinks, type DetectedLink } from '../../domain/detectLinks';
import { useAppStores } from '../../hooks/useAppStores';
import { EDITOR_STRINGS } from '../../strings/editorStrings';

/** Note text whose phone numbers and addresses open on a tap. */
export function LinkedText(props: MarkedTextProps): ReactElement {
  const { services, notices } = useAppStores();
  const links = useMemo(() => detectLinks(props.text), [props.text]);

  function openLink({ url }: DetectedLink): void {
    services.linkOpener
      .openUrl(url)
      .catch(() => notices.getState().showError(EDITOR_STRINGS.linkFailed));
  }

  // Without an explicit role, React Native announces any text that has onPress as a link.
  return (
    <MarkedText
      accessibilityRole="text"
      suppressHighlighting
      variant="noteBody"
      links={links}
      onLinkPress={openLink}
      {...props}
    />
  );
}
