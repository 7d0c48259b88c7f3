import type { DocumentLink, Result } from '@drug-test-ordering/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isRefusedWith } from '../../shared/ApiFailure';
import { reportCrash } from '../../shared/device/crashReports';
import {
  discardPdf,
  downloadPdf,
  keptPassport,
} from '../../shared/device/pdfFiles';
import type { PdfFile } from '../../shared/device/pdfFiles';
import { getJson } from '../api/http';
import { forgetCancelledPassport, savePassport } from './savedPassport';

const discard = (file: PdfFile): void =>
  void discardPdf(file).catch(reportCrash);

/** Fetches a fresh signed URL at each open, and deletes the download on leaving. */
const useDownloadedPdf = (
  path: string,
  onDownloaded?: (file: PdfFile) => Promise<void>,
) => {
  const query = useQuery({
    queryKey: ['pdf', path],
    queryFn: async ({ signal }) => {
      const link = await getJson<DocumentLink>(path, undefined, signal);
      const file = await downloadPdf(link.url);
      await onDownloaded?.(file);
      if (signal.aborted) {
        discard(file);
      }
      return file;
    },
    gcTime: 0,
    staleTime: Infinity,
  });
  const file = query.data;
  useEffect(() => () => file && discard(file), [file]);
  return query;
};

export const useResultPdf = (orderId: string) =>
  useDownloadedPdf(`/orders/${orderId}/result`);

/** The saved copy shows at once, so a weak signal never holds up the front desk. */
export const usePassportPdf = (orderId: string) => {
  const client = useQueryClient();
  const kept = useQuery({
    queryKey: ['keptPassport', orderId],
    queryFn: () => keptPassport(orderId),
    networkMode: 'always',
    gcTime: 0,
    staleTime: Infinity,
  });
  const query = useDownloadedPdf(`/orders/${orderId}/passport`, file =>
    savePassport(client, orderId, file),
  );
  const isCancelled = isRefusedWith(query.error, 'order_cancelled');
  useEffect(() => {
    if (isCancelled) {
      void forgetCancelledPassport(client, [
        { id: orderId, status: 'cancelled' },
      ]);
    }
  }, [client, isCancelled, orderId]);
  return { query, isCancelled, file: query.data ?? kept.data ?? undefined };
};

/** Held in memory only while its screen is open. */
export const useResult = (orderId: string) =>
  useQuery({
    queryKey: ['result', orderId],
    queryFn: () => getJson<Result>(`/orders/${orderId}/result`),
    enabled: useIsFocused(),
    gcTime: 0,
  });
