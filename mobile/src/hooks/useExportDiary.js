import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/AdaptersContext';
import { toDateKey } from '../domain/days';
import { getNow } from '../sync/clock';
import { useApi } from './useApi';
import { useTimeZone } from './useTimeZone';

const EXPORT_TIMEOUT_MS = 120_000;

/** Returns a mutation that takes a child and opens the share sheet with its diary as CSV. */
export function useExportDiary() {
  const { t } = useTranslation();
  const { share } = useAdapters();
  const api = useApi();
  const timeZone = useTimeZone();

  return useMutation({
    mutationFn: async (child) => {
      const { data } = await api.get(`/children/${child.id}/export`, {
        params: { timeZone },
        responseType: 'text',
        timeout: EXPORT_TIMEOUT_MS,
      });
      const title = t('imports.exportFileName', { name: child.name, date: toDateKey(getNow()) });
      await share.shareFile({
        fileName: `${title}.csv`,
        mimeType: 'text/csv',
        // Decoding a reply can drop its byte-order mark, without which Excel misreads UTF-8.
        text: data.replace(/^\uFEFF?/, '\uFEFF'),
      });
    },
  });
}
