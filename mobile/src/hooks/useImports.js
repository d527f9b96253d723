import { useMutation } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import limits from '../api/limits.json';
import { useApi } from './useApi';
import { useServerMutation, useServerQuery } from './useServer';

// The largest file takes several minutes on a slow mobile connection.
const UPLOAD_TIMEOUT_MS = 600_000;
const UNDO_TIMEOUT_MS = 60_000;

async function uploadFile(api, childId, { file, answers, dryRun, signal, onProgress }) {
  if (file.size > limits.importMaxBytes) {
    throw new ApiError({ code: 'body_too_large', message: `The file has ${file.size} bytes.` });
  }
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...answers, dryRun })) {
    form.append(name, String(value));
  }
  form.append('file', file.formDataPart);

  const { data } = await api.postForm(`/children/${childId}/imports`, form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}

export function useImports(childId) {
  return useServerQuery(['imports', childId], async (api) => {
    const { data } = await api.get(`/children/${childId}/imports`);
    return data;
  });
}

/** The mutation takes `{file, answers, signal, onProgress}` and changes nothing on the server. */
export function usePreviewImport(childId) {
  const api = useApi();
  return useMutation({
    mutationFn: (upload) => uploadFile(api, childId, { ...upload, dryRun: true }),
  });
}

/** The mutation takes `{file, answers, onProgress}`. */
export function useCreateImport(childId) {
  return useServerMutation((api, upload) => uploadFile(api, childId, { ...upload, dryRun: false }));
}

/** The mutation takes the import's id. */
export function useUndoImport() {
  return useServerMutation((api, importId) =>
    api.delete(`/imports/${importId}`, { timeout: UNDO_TIMEOUT_MS }),
  );
}
