import { startPreviewServer } from './previewServer';

export default async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
