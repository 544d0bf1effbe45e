import { StyleSheet, View } from 'react-native';

import { LevelBar } from '@/components/charts/level-bar';
import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { color, phaseLook, radius, space } from '@/constants/tokens';
import { useCalendar } from '@/contexts/calendar-context';
import { NO_VALUE } from '@/domain/format';
import { dayLogOf, tallyOf } from '@/domain/statistics/tally';
import { gainedOf, totalsWithin, type Amounts } from '@/domain/statistics/totals';
import { useProjects, useSessionLog } from '@/hooks/records';

import { formatShare } from '../figures/share-figures';
import { ChartCard, type PeriodCardProps } from './chart-card';
import { scopeOf, workAndSessions } from './wording';

export function ProjectsCard({ report, filter, scope }: PeriodCardProps) {
  const calendar = useCalendar();
  const sessionsOf = useSessionLog();
  const whole = report.totals[filter];
  const byTime = whole.ms > 0;
  const sizeOf = (totals: Amounts) => (byTime ? totals.ms : gainedOf(totals) + totals.cut);
  const rows = useProjects()
    .map(({ id, title }) => ({
      id,
      title,
      totals: totalsWithin(dayLogOf(tallyOf(sessionsOf(id), calendar), filter).days, report.range),
    }))
    .filter(({ totals }) => totals.sessions > 0)
    .sort((a, b) => sizeOf(b.totals) - sizeOf(a.totals));

  return (
    <ChartCard testID="card-projects" title="Projects side by side" subtitle={scopeOf(filter, scope)}>
      {rows.map(({ id, title, totals }) => {
        const size = sizeOf(totals);
        const share = size / sizeOf(whole);
        return (
          <View key={id} accessible testID="project-share" style={styles.project}>
            <Row>
              <AppText variant="strong" numberOfLines={2} fill>
                {title}
              </AppText>
              <AppText variant="strong" tabular>
                {size > 0 ? formatShare(Math.round(share * 100), size) : NO_VALUE}
              </AppText>
            </Row>
            {size > 0 && (
              <View style={styles.track}>
                <LevelBar share={share} fill={phaseLook[filter].chart} />
              </View>
            )}
            <AppText variant="caption">
              {workAndSessions(totals, filter === 'all' ? undefined : report.measures[filter])}
            </AppText>
          </View>
        );
      })}
      <AppText variant="caption">Shares are of the {byTime ? 'time logged' : 'words added or cut'}.</AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  project: { gap: space.xs },
  track: { borderRadius: radius.chip / 2, backgroundColor: color.greyFill },
});
