import { getDocumentAsync } from 'expo-document-picker';

export const files = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;

    const [{ name, size, file }] = assets;
    return { name, size, formDataPart: file };
  },
};
