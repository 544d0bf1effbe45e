import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { PhaseChip } from '@/components/common/pill';
import { Tappable } from '@/components/common/tappable';
import { openSession } from '@/components/sessions/session-row';
import { space } from '@/constants/tokens';
import type { LoggedSession } from '@/domain/records';
import { byCountOrder } from '@/domain/sessions/counts';
import { joinDetails, sessionLead, sessionWording } from '@/domain/sessions/list-wording';
import { useProject, useRecentWork } from '@/hooks/records';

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
  const { measures } = useRecentWork()(session.projectId);
  const { timeOfDay, duration } = sessionWording(session);
  const lead = sessionLead(session, measures[session.phase]);
  return (
    <Tappable testID="today-session" onPress={() => openSession(session.id)} style={styles.line}>
      <PhaseChip phase={session.phase} />
      <AppText variant="caption" fill numberOfLines={2}>
        {joinDetails(timeOfDay, duration !== lead && duration, namesProject && project!.title)}
      </AppText>
      <AppText variant="small" tabular style={styles.lead}>
        {lead}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  title: { marginBottom: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lead: { maxWidth: '40%', textAlign: 'right' },
});
