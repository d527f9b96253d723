import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { shareRecords } from './shareRecords';

export const DiaryContext = createContext(null);

/** @returns {Awaited<ReturnType<import('./openAppDiary').openAppDiary>>} */
export function useDiary() {
  const diary = use(DiaryContext);
  if (!diary) throw new Error('useDiary requires a DiaryProvider ancestor.');
  return diary;
}

/**
 * The options of a query over the local database. It is read again only when the sync engine
 * announces the topic that `queryKey` begins with.
 */
export function getLocalQueryOptions({ database }, queryKey, read) {
  return {
    queryKey,
    queryFn: () => database.read(read),
    staleTime: Infinity,
    structuralSharing: shareRecords,
  };
}

export function useLocalQuery(queryKey, read, options) {
  return useQuery({ ...getLocalQueryOptions(useDiary(), queryKey, read), ...options });
}
