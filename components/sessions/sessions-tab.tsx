import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { ListCell } from '@/components/common/list-cell';
import { column } from '@/components/common/page';
import { TextField } from '@/components/forms/text-field';
import { ImportOffer } from '@/components/import/import-offer';
import type { ProjectTabProps } from '@/components/projects/project-frame';
import { DownloadNotice } from '@/components/sync/download-notice';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { formatCount, formatDate } from '@/domain/format';
import { PHASE_NAMES, type PhaseFilter } from '@/domain/phases';
import { narrowSessions, sessionRows } from '@/domain/sessions/list-rows';
import { describeDay } from '@/domain/sessions/list-wording';
import { sessionsOn } from '@/domain/statistics/day-totals';
import { useRecentWork, useSessionLog } from '@/hooks/records';
import { phaseParam, useDayRange } from '@/hooks/use-project-route';

import { LogSessionButton } from './log-session-button';
import { DayHeading, SessionRow } from './session-row';
import { useSessionSearch, type SessionSearch } from './session-search';

/** The list lays out every row that it is given, so it gets more only as it nears its end. */
const FIRST_ROWS = 40;
/** Left to itself it draws the first screen two rows at a time, and lays the list out after each pair. */
const ONE_PASS = { initialDrawBatchSize: FIRST_ROWS };
/** How far it draws beyond the screen. Each letter of a search redraws that too, so it is one row until a scroll. */
const DRAW_DISTANCE = { unscrolled: 40, scrolled: 250 };
const SEARCH_LABEL = 'Search notes and places';

export function SessionsTab({ project, filter }: ProjectTabProps) {
  const all = useSessionLog()(project.id);
  const search = useSessionSearch(project.id, all);
  // Another filter is another list, which starts at its top.
  return (
    <SessionList
      key={filter}
      projectId={project.id}
      filter={filter}
      search={search}
      hasSessions={all.length > 0}
    />
  );
}

interface Props {
  projectId: string;
  filter: PhaseFilter;
  search: SessionSearch;
  hasSessions: boolean;
}

function SessionList({ projectId, filter, search, hasSessions }: Props) {
  const calendar = useCalendar();
  const [range, clearRange] = useDayRange();
  const { measures } = useRecentWork()(projectId);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const [scrolled, setScrolled] = useState(false);
  const sessions = narrowSessions(search.sessions, filter, range, calendar);
  // The sum of a day's matches would pass for the day's.
  const totalsOn = (day: number) =>
    search.searching
      ? undefined
      : describeDay(sessionsOn(sessions, day, calendar), filter === 'all' ? undefined : measures[filter]);
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;

  const dates =
    range && [...new Set([range.first, range.last])].map((day) => formatDate(day, calendar.today));
  const header = (
    <View style={[column.centred, styles.header]}>
      <DownloadNotice />
      <LogSessionButton tone="soft" projectId={projectId} phase={phaseParam(filter)} />
      {hasSessions && (
        <TextField
          label={SEARCH_LABEL}
          labelHidden
          placeholder={SEARCH_LABEL}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          value={search.query}
          onFocus={search.prepare}
          onChangeText={(query) => {
            search.setQuery(query);
            setLimit(FIRST_ROWS);
          }}
        />
      )}
      {dates && <Button label={`Only ${dates.join(' – ')} · Show all`} tone="quiet" onPress={clearRange} />}
      {search.searching && (
        <AppText variant="caption" aria-live="polite" testID="search-count">
          {sessions.length === 0 ? 'No sessions' : formatCount(sessions.length, 'session')} found
        </AppText>
      )}
    </View>
  );

  const phaseName = filter === 'all' ? '' : `${PHASE_NAMES[filter]} `;
  const empty = search.searching ? (
    <EmptyNotice
      icon="search"
      title={`No ${phaseName}notes or places match`}
      message="Try fewer words, or part of one."
    />
  ) : (
    <EmptyNotice
      icon="hourglass"
      title={`No ${phaseName}sessions ${range ? 'then' : 'yet'}`}
      message="Time your next one, or log one that you have already done."
    >
      {!hasSessions && <ImportOffer projectId={projectId} />}
    </EmptyNotice>
  );

  return (
    <FlashList
      testID="session-list"
      data={sessionRows(sessions, limit, calendar)}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item: { session, heads } }) => (
        <View style={column.centred}>
          {heads !== undefined && <DayHeading day={heads} totals={totalsOn(heads)} />}
          <SessionRow session={session} measure={measures[session.phase]} note={search.noteOf(session)} />
        </View>
      )}
      overrideProps={ONE_PASS}
      drawDistance={scrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.unscrolled}
      onScroll={() => setScrolled(true)}
      CellRendererComponent={ListCell}
      automaticallyAdjustKeyboardInsets
      onEndReached={() => setLimit(Math.min(limit * 2, Math.max(sessions.length, FIRST_ROWS)))}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll counts as a drag, also one that a shorter list causes.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs },
});
