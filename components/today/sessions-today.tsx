import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { PhaseChip } from '@/components/common/pill';
import { Tappable } from '@/components/common/tappable';
import { openSession } from '@/components/sessions/session-row';
import { space } from '@/constants/tokens';
import { formatSigned } from '@/domain/format';
import type { LoggedSession } from '@/domain/records';
import { byCountOrder } from '@/domain/sessions/counts';
import { joinDetails, sessionWording } from '@/domain/sessions/list-wording';
import { useProject } from '@/hooks/records';

export function SessionsToday({ sessions }: { sessions: LoggedSession[] }) {
  if (sessions.length === 0) return null;
  const mixed = new Set(sessions.map(({ projectId }) => projectId)).size > 1;
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading" style={styles.title}>
        Sessions today
      </AppText>
      {[...sessions].sort(byCountOrder).map((session) => (
        <SessionLine key={session.id} session={session} namesProject={mixed} />
      ))}
    </Card>
  );
}

function SessionLine({ session, namesProject }: { session: LoggedSession; namesProject: boolean }) {
  const project = useProject(session.projectId);
  const { timeOfDay, duration, change } = sessionWording(session);
  return (
    <Tappable testID="today-session" onPress={() => openSession(session.id)} style={styles.line}>
      <PhaseChip phase={session.phase} />
      <AppText variant="caption" fill numberOfLines={2}>
        {joinDetails(timeOfDay, duration, namesProject && project!.title)}
      </AppText>
      {change !== null && (
        <AppText variant="strong" tabular aria-label={change} role="img">
          {formatSigned(session.wordsAdded)}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  title: { marginBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
