import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useCalendar } from '@/contexts/calendar-context';
import { useStore } from '@/contexts/store-context';
import type { Choices } from '@/domain/import/plan';
import { readFile, type Answers, type ImportFile } from '@/domain/import/read-file';
import { useFirstDownloadEnded } from '@/hooks/use-sync-status';
import { previewImport, type ImportRequest } from '@/services/import/run-import';
import { screenPause } from '@/services/import/screen-pause';

import { whileAwake } from './while-awake';

/** A result can hold 200,000 rows, so it is neither compared nor kept. */
const LARGE_RESULT = {
  gcTime: 0,
  structuralSharing: false,
  throwOnError: false,
  placeholderData: keepPreviousData,
};

/** Reads the file by the writer's answers, then plans its import. An Undo, or an answer, stops the work and begins it again. */
export function useImportPreview(file: ImportFile, answers: Answers, choices: Choices, undos: number) {
  const store = useStore();
  const { timeZone, dayEndHour } = useCalendar();
  const downloaded = useFirstDownloadEnded();
  const rules = { timeZone, dayEndHour };
  const queryKey = ['import', useId(), answers, rules];

  const reading = useQuery({
    ...LARGE_RESULT,
    queryKey,
    queryFn: ({ signal }) =>
      whileAwake(readFile(file, answers, { ...rules, now: store.now() }, screenPause(signal))),
  });
  const content = reading.data?.content;
  const request: ImportRequest | null =
    content && downloaded && !reading.isPlaceholderData
      ? { fileName: file.name, content, choices, rules }
      : null;
  const planning = useQuery({
    ...LARGE_RESULT,
    queryKey: [...queryKey, choices, undos],
    queryFn: request
      ? ({ signal }) => whileAwake(previewImport(store, request, screenPause(signal)))
      : skipToken,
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
