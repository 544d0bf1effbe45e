import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { Destination } from '@/domain/import/plan';
import { readFile, type Answers, type ImportFile } from '@/domain/import/read-file';
import { useFirstDownloadEnded } from '@/hooks/use-sync-status';
import { previewImport, type ImportRequest } from '@/services/import/run-import';
import { screenPause } from '@/services/import/screen-pause';

/** A result can hold 200,000 rows, so it is neither compared nor kept. */
const LARGE_RESULT = {
  gcTime: 0,
  structuralSharing: false,
  throwOnError: false,
  placeholderData: keepPreviousData,
};

/** Reads the file by the writer's answers, then plans its import. Work that an answer outdates is stopped. */
export function useImportPreview(file: ImportFile, answers: Answers, destination: Destination) {
  const store = useStore();
  const { timeZone, dayEndHour } = useCalendar();
  const downloaded = useFirstDownloadEnded();
  const rules = { timeZone, dayEndHour };
  const queryKey = ['import', useId(), answers, rules];

  const reading = useQuery({
    ...LARGE_RESULT,
    queryKey,
    queryFn: ({ signal }) => readFile(file, answers, { ...rules, now: store.now() }, screenPause(signal)),
  });
  const content = reading.data?.content;
  const request: ImportRequest | null =
    content && downloaded && !reading.isPlaceholderData
      ? { fileName: file.name, content, destination, rules }
      : null;
  const planning = useQuery({
    ...LARGE_RESULT,
    queryKey: [...queryKey, destination],
    queryFn: request ? ({ signal }) => previewImport(store, request, screenPause(signal)) : skipToken,
  });

  return {
    reading: reading.data,
    plan: content ? planning.data : undefined,
    request,
    downloaded,
    working: reading.isFetching || planning.isFetching,
    error: reading.error ?? planning.error,
  };
}
