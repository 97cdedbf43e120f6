export type SharedPayload =
  | { readonly type: 'image'; readonly uri: string }
  /** Plain text or a URL. */
  | { readonly type: 'text'; readonly text: string };

/** Content that another app sent to this one. It is returned until clearPayloads is called. */
export interface ShareReceiver {
  getPayloads: () => SharedPayload[];
  clearPayloads: () => void;
}
