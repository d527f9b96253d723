import { getDocumentAsync } from 'expo-document-picker';

export const files = {
  /** Resolves to `{name, size, formDataPart}`, or to null when the user cancels. */
  async pickFile() {
    // Providers label CSV files with many different MIME types, so a filter would hide valid ones.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return null;

    const [{ uri, name, size, mimeType }] = assets;
    // Android refuses a multipart file that has no type.
    const type = mimeType ?? 'application/octet-stream';
    return { name, size, formDataPart: { uri, name, type } };
  },
};
