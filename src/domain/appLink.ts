import type { FolderId } from './treeNode';

/** A destination that the widget and the app shortcuts can open. */
export type AppLink =
  | { readonly type: 'list' }
  | { readonly type: 'search' }
  | { readonly type: 'open' | 'edit'; readonly nodeId: string }
  | { readonly type: 'new-note' | 'new-checklist'; readonly folderId: FolderId };

const URL_PATTERN = /^fernfold:\/\/([a-z-]+)(?:\/([^/?#]+))?\/?$/;
const LIST_LINK: AppLink = { type: 'list' };

export function formatAppLink(link: AppLink): string {
  const baseUrl = `fernfold://${link.type}`;
  if ('nodeId' in link) return `${baseUrl}/${encodeURIComponent(link.nodeId)}`;
  if ('folderId' in link && link.folderId !== null) {
    return `${baseUrl}/${encodeURIComponent(link.folderId)}`;
  }
  return baseUrl;
}

/** A malformed URL opens the list. */
export function parseAppLink(url: string): AppLink {
  const [, type, encodedId] = URL_PATTERN.exec(url) ?? [];
  let id: string | null;
  try {
    id = encodedId === undefined ? null : decodeURIComponent(encodedId);
  } catch {
    return LIST_LINK;
  }

  if (type === 'search') return { type };
  if (type === 'new-note' || type === 'new-checklist') return { type, folderId: id };
  if ((type === 'open' || type === 'edit') && id !== null) return { type, nodeId: id };
  return LIST_LINK;
}

/** expo-sharing opens the app with this URL to announce an incoming share. */
export function isIncomingShareUrl(url: string): boolean {
  return /^[\w.+-]+:\/\/expo-sharing\b/.test(url);
}
