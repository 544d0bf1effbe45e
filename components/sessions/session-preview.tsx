import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color } from '@/constants/tokens';
import { useStore } from '@/contexts/store-context';
import { firstMessage } from '@/domain/field-rules';
import { formatDuration, formatNumber, formatSpeed, NO_VALUE } from '@/domain/format';
import type { SessionFormValues, SessionInput } from '@/domain/forms/session-form';
import { sessionTimes } from '@/domain/forms/session-times';
import { sessionWords } from '@/domain/forms/session-words';
import { durationSeconds, wordsPerHour } from '@/domain/sessions/measures';
import { sessionWarnings } from '@/domain/sessions/warnings';
import { projectTotal } from '@/domain/statistics/progress';
import { useProject, useProjects, useSessionLog } from '@/hooks/records';

/** What saving would record, renewed as the form is typed in. */
export function SessionPreview({ session }: { session: SessionInput }) {
  const values = useWatch<SessionFormValues>();
  const { others, total, counted } = useLoggedSoFar(values.projectId, session.id);

  const times = sessionTimes(session, useStore().now).safeParse(values);
  const words = sessionWords.safeParse(values).data?.wordsAdded;
  const seconds = times.data && durationSeconds(times.data);
  const speed = seconds === undefined || words === undefined ? null : wordsPerHour(words, seconds);

  const totals =
    total === undefined
      ? NO_VALUE
      : `${formatNumber(total)} → ${words === undefined ? NO_VALUE : formatNumber(total - counted + words)}`;

  const remarks = times.success
    ? sessionWarnings(times.data, words ?? 0, others)
    : [firstMessage(times.error)];
  return (
    <>
      <Row wrap gap="md" style={styles.readings}>
        <Reading
          label="Duration"
          id="duration"
          value={seconds === undefined ? NO_VALUE : formatDuration(seconds)}
        />
        <Reading label="Words/hour" id="speed" value={formatSpeed(speed)} />
        <Reading label="Project total" id="total" value={totals} />
      </Row>
      {remarks.map((remark) => (
        <AppText
          key={remark}
          variant="caption"
          color={times.success ? color.caution : color.danger}
          aria-live="polite"
        >
          {remark}
        </AppText>
      ))}
    </>
  );
}

/** Each of these walks the whole history, so they are kept from one keystroke to the next. */
function useLoggedSoFar(projectId: string | undefined, sessionId: string) {
  const projects = useProjects();
  const project = useProject(projectId);
  const sessionsOf = useSessionLog();
  return useMemo(() => {
    const sessions = project ? sessionsOf(project.id) : [];
    return {
      others: projects.flatMap(({ id }) => sessionsOf(id)).filter(({ id }) => id !== sessionId),
      total: project && projectTotal(project, sessions),
      counted: sessions.find(({ id }) => id === sessionId)?.wordsAdded ?? 0,
    };
  }, [project, projects, sessionId, sessionsOf]);
}

function Reading({ label, id, value }: { label: string; id: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="tag">{label}</AppText>
      <AppText variant="strong" color={color.textStrong} testID={`preview-${id}`}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readings: { justifyContent: 'space-between' },
});
