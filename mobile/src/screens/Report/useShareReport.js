import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getNow } from '../../sync/clock';
import { renderReport } from './document/renderReport';

/** A mutation that prints a report of `child` and opens the share sheet. It needs no network. */
export function useShareReport(child) {
  const { t } = useTranslation();
  const format = useFormat();
  const getAuthorName = useAuthorName();
  const timeZone = useTimeZone();
  const { share } = useAdapters();

  return useMutation({
    networkMode: 'always',
    mutationFn: (report) =>
      share.sharePdf(
        renderReport(child, report, { t, format, getAuthorName, timeZone, now: getNow() }),
      ),
  });
}
