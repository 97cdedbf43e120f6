import type { ClickActionProps } from 'react-native-android-widget';
import { formatAppLink, type AppLink } from '../../domain/appLink';

function formatClickUri(link: AppLink): string {
  try {
    return formatAppLink(link);
  } catch (error) {
    // An imported id can contain a lone surrogate, which no URI can represent.
    if (error instanceof URIError) return formatAppLink({ type: 'list' });
    throw error;
  }
}

export function getClickProps(
  link: AppLink,
  spokenTexts: readonly (string | undefined)[],
): ClickActionProps {
  return {
    clickAction: 'OPEN_URI',
    clickActionData: { uri: formatClickUri(link) },
    accessibilityLabel: spokenTexts.filter(Boolean).join('. '),
  };
}
