import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/button';
import { EmptyNotice } from '@/components/common/empty-notice';
import { column } from '@/components/common/page';
import type { ProjectTabProps } from '@/components/projects/project-frame';
import { space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { formatDate } from '@/domain/format';
import { PHASE_NAMES } from '@/domain/phases';
import { sessionRows, type SessionListRow } from '@/domain/sessions/list-rows';
import { totalsByDay } from '@/domain/statistics/day-totals';
import { useSessionLog } from '@/hooks/records';
import { phaseParam, useDayRange } from '@/hooks/use-project-route';

import { LogSessionButton } from './log-session-button';
import { DayHeading, SessionRow } from './session-row';

/** The list lays out every row that it is given, so it gets more only as it nears its end. */
const FIRST_ROWS = 60;

export function SessionsTab(props: ProjectTabProps) {
  // Another filter is another list, which starts at its top.
  return <SessionList key={props.filter} {...props} />;
}

function SessionList({ project, filter }: ProjectTabProps) {
  const calendar = useCalendar();
  const sessions = useSessionLog()(project.id);
  const [range, clearRange] = useDayRange();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const rows = sessionRows(sessions, filter, range, limit, calendar);
  const days = totalsByDay(sessions, filter, calendar);
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;

  const dates =
    range && [...new Set([range.first, range.last])].map((day) => formatDate(day, calendar.today));
  const header = (
    <View style={[column.centred, styles.header]}>
      <LogSessionButton tone="soft" projectId={project.id} phase={phaseParam(filter)} />
      {dates && <Button label={`Only ${dates.join(' – ')} · Show all`} tone="quiet" onPress={clearRange} />}
    </View>
  );

  return (
    <FlashList
      testID="session-list"
      data={rows}
      keyExtractor={(row) => (isDay(row) ? String(row) : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => (
        <View style={column.centred}>
          {isDay(item) ? <DayHeading day={item} totals={days.get(item)} /> : <SessionRow session={item} />}
        </View>
      )}
      onEndReached={() => setLimit(Math.min(limit * 2, Math.max(sessions.length, FIRST_ROWS)))}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyNotice
          icon="hourglass"
          title={`No ${filter === 'all' ? '' : `${PHASE_NAMES[filter]} `}sessions ${range ? 'then' : 'yet'}`}
          message="Time your next one, or log one that you have already done."
        />
      }
    />
  );
}

const isDay = (row: SessionListRow) => typeof row === 'number';

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs },
});
