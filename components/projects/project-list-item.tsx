import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { cardStyle } from '@/components/common/card';
import { Pill } from '@/components/common/pill';
import { Row } from '@/components/common/row';
import { Tappable } from '@/components/common/tappable';
import { color, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { dayOfIso } from '@/domain/calendar';
import { currentDraftOf, type DraftedProject } from '@/domain/drafts/drafts';
import { draftName } from '@/domain/drafts/wording';
import { capitalise, formatCount, formatNearDate } from '@/domain/format';
import { joinDetails } from '@/domain/sessions/list-wording';
import { useRecentWork } from '@/hooks/records';

import { ProgressLine } from './progress-line';

const STATUS_LOOK = {
  active: { accent: color.brand, text: color.brandDark, tint: color.brandTint },
  paused: { accent: color.cautionMark, text: color.caution, tint: color.cautionTint },
  complete: { accent: color.success, text: color.success, tint: color.successTint },
  archived: { accent: color.outline, text: color.secondaryOnGrey, tint: color.greyFill },
};

export function ProjectListItem({ project }: { project: DraftedProject }) {
  const { today } = useCalendar();
  const { total, runs } = useRecentWork()(project.id);
  const lastDay = runs.at(-1)?.last;
  const draft = currentDraftOf(project);
  const { accent, text, tint } = STATUS_LOOK[project.status];

  return (
    <Tappable
      onPress={() => router.push({ pathname: '/project/[id]', params: { id: project.id } })}
      style={[cardStyle.card, styles.entry]}
    >
      <View style={[styles.accent, { backgroundColor: accent }]} />
      <Row>
        <AppText variant="heading" fill>
          {project.title}
        </AppText>
        <Pill label={capitalise(project.status)} text={text} tint={tint} />
      </Row>
      {draft.number > 1 && (
        <AppText variant="small" color={color.secondary} style={styles.draft}>
          {joinDetails(draftName(draft), draft.goal !== 'write' && formatCount(total, 'word'))}
        </AppText>
      )}
      <ProgressLine project={project} />
      <Row wrap style={styles.dates}>
        <AppText variant="caption">
          {lastDay === undefined ? 'No sessions yet' : `Last session ${formatNearDate(lastDay, today)}`}
        </AppText>
        {draft.deadline !== null && (
          <AppText variant="caption">Due {formatNearDate(dayOfIso(draft.deadline), today)}</AppText>
        )}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: { overflow: 'hidden', paddingTop: space.lg + space.xs },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: space.xs },
  draft: { marginTop: -space.sm },
  dates: { justifyContent: 'space-between' },
});
