export interface PickedDocument {
  /** A temporary copy that the app may move or remove. */
  readonly uri: string;
  readonly name: string;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}
