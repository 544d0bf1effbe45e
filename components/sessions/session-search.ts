import { useEffect, useState } from 'react';

import { useStore } from '@/contexts/store-context';
import { characterCount } from '@/domain/field-rules';
import type { LoggedSession } from '@/domain/records';
import { excerptOf, searchTerms, sessionsMatching, type SearchText } from '@/domain/sessions/search';
import { NOTE_START_CHARACTERS } from '@/services/database/session-log';
import { readSearchTexts } from '@/services/sessions/search';

export type SessionSearch = ReturnType<typeof useSessionSearch>;

const withEllipsis = (start: string) => (characterCount(start) < NOTE_START_CHARACTERS ? start : `${start}…`);

/** Reads no note until `prepare` or the first letter, so a list that is not searched pays nothing. */
export function useSessionSearch(projectId: string, sessions: readonly LoggedSession[]) {
  const store = useStore();
  const [query, setQuery] = useState('');
  const [prepared, setPrepared] = useState(false);
  const [texts, setTexts] = useState<ReadonlyMap<string, SearchText> | Error>();
  const wanted = prepared || query !== '';

  useEffect(() => {
    if (wanted) readSearchTexts(store, projectId).then(setTexts, setTexts);
  }, [store, projectId, sessions, wanted]);
  if (texts instanceof Error) throw texts;

  const terms = searchTerms(query);
  const searching = terms.length > 0 && texts !== undefined;
  return {
    query,
    setQuery,
    prepare: () => setPrepared(true),
    searching,
    sessions: searching ? sessionsMatching(sessions, terms, texts) : sessions,
    noteOf: ({ id, noteStart }: LoggedSession) =>
      searching ? excerptOf(texts.get(id)?.notes ?? noteStart, terms) : withEllipsis(noteStart),
  };
}
