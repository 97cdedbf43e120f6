export interface TextClipboard {
  copyText: (text: string) => Promise<void>;
}
