import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPicker } from '../services/DocumentPicker';

export const deviceDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    // Document providers disagree on the MIME types of JSON, Markdown, OPML and ENEX files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
