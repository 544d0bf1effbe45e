import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelBar } from '@/components/charts/level-bar';
import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { color, phaseLook, radius, space, typeScale } from '@/constants/tokens';
import { textWidth } from '@/domain/charts/labels';
import { formatCount, formatNumber } from '@/domain/format';
import { PHASE_NAMES, type Phase } from '@/domain/phases';
import { isGain, type Finding } from '@/domain/statistics/findings';
import { paceOf, type Measure } from '@/domain/statistics/measure';
import { MEASURE_NAMES, formatPace, paceParts } from '@/domain/statistics/measure-wording';
import { SPLITS, type Factor, type PaceGroup } from '@/domain/statistics/pace-groups';
import { useTextScale } from '@/hooks/use-text-scale';

import { ChartCard, FoldedCard, type PeriodCardProps } from './chart-card';
import { leadingPhaseOf } from './leading-phase';
import { PACE_NEEDS, groupName } from './pace-wording';
import { scopeOf } from './wording';

const CARD = { testID: 'card-pace', title: 'Your pace' };

const FACTOR_CHOICES = [
  { value: 'timeOfDay', label: 'Time' },
  { value: 'dayType', label: 'Day' },
  { value: 'place', label: 'Place' },
  { value: 'length', label: 'Length' },
] as const;

const MOST_PLACES = 6;
const LONGEST_NAME_BESIDE = 16;

const highestOf = (groups: PaceGroup[]) => Math.max(0, ...groups.map(({ pace }) => pace ?? 0));
const leaderOf = (groups: PaceGroup[]) => {
  const sure = groups.filter(({ thin }) => !thin);
  const highest = highestOf(sure);
  return sure.find(({ pace }) => pace === highest);
};

interface Props extends PeriodCardProps {
  factor: Factor;
  onFactor: (factor: Factor) => void;
  /** The finding that led here. */
  focus?: Finding;
}

export function PaceCard({ report, filter, scope, factor: chosen, onFactor, focus }: Props) {
  const phase = leadingPhaseOf(report, filter);
  const measure = report.measures[phase];
  const choices = FACTOR_CHOICES.filter(({ value }) => value !== 'length' || measure !== 'time');
  const factor = choices.find(({ value }) => value === chosen)?.value ?? 'timeOfDay';
  const { groups } = useMemo(
    () => SPLITS[factor](report.tally, phase, measure),
    [report, factor, phase, measure],
  );

  if (paceOf(measure, report.totals[phase]) === null) {
    const needs = PACE_NEEDS[paceOf('time', report.totals[phase]) === null ? 'time' : measure];
    return (
      <FoldedCard {...CARD} note={`Needs ${needs}`}>
        <AppText variant="caption">
          {`No ${PHASE_NAMES[phase]} session in this period lasts a minute or more${measure === 'time' ? '' : ` and has ${PACE_NEEDS[measure]}`}.`}
        </AppText>
      </FoldedCard>
    );
  }

  const leader = leaderOf(groups);
  const focused = groups.find(
    ({ group }) => focus?.phase === phase && focus.factor === factor && focus.group === group,
  );
  const shown = groups.filter((group, index) => index < MOST_PLACES || group === leader || group === focused);
  const paced = shown.filter(({ pace }) => pace !== null);
  const notes = [
    paced.some(({ thin, pace }) => thin && isGain(pace)) && 'Dashed: too few sessions to tell.',
    groups.length > shown.length && `${formatCount(groups.length - shown.length, 'other place')} not shown.`,
    factor === 'length' && 'A session can be short because it went well.',
    filter === 'all' && 'Choose a phase above for its own pace.',
  ].filter(Boolean);

  return (
    <ChartCard {...CARD} subtitle={scopeOf(phase, scope)}>
      <SegmentedControl label="Pace by" choices={choices} value={factor} onChange={onFactor} />
      {paced.length > 0 ? (
        <>
          <PaceRows groups={shown} {...{ leader, focused, factor, measure, phase }} />
          {notes.length > 0 && <AppText variant="caption">{notes.join(' ')}</AppText>}
        </>
      ) : (
        <AppText variant="caption">
          {`Give your sessions ${factor === 'place' ? 'a place' : 'a start and an end'}, and they will be compared here.`}
        </AppText>
      )}
    </ChartCard>
  );
}

interface RowsProps {
  groups: PaceGroup[];
  leader: PaceGroup | undefined;
  focused: PaceGroup | undefined;
  factor: Factor;
  measure: Measure;
  phase: Phase;
}

/** Stands in for the bar of a group that has none. */
function whyNoBar(measure: Measure, { pace, worked }: PaceGroup): string | null {
  if (pace === null) return worked ? 'No pace' : 'No sessions';
  if (isGain(pace)) return null;
  return pace <= -0.5 ? formatPace(measure, pace) : 'No words';
}

function PaceRows({ groups, leader, focused, factor, measure, phase }: RowsProps) {
  const textScale = useTextScale();
  const widthOf = (texts: string[], { fontSize }: { fontSize: number }) =>
    Math.max(...texts.map((text) => textWidth(text, fontSize))) * textScale + space.xs;
  const paces = groups.map(({ pace }) => (isGain(pace) ? paceParts(measure, pace).value : ''));
  const counts = groups.map(({ sessions }) => (sessions > 0 ? formatNumber(sessions) : ''));
  const widths = { pace: widthOf(paces, typeScale.small), count: widthOf(counts, typeScale.caption) };
  const namesAbove = groups.some(
    ({ group }) => groupName(factor, group).length * textScale > LONGEST_NAME_BESIDE,
  );
  const fullWidth = highestOf(groups);
  return (
    <View style={styles.rows}>
      <AppText variant="caption" aria-hidden style={styles.number}>
        {MEASURE_NAMES[measure].pace} · sessions
      </AppText>
      {groups.map((each, index) => {
        const { group, pace, sessions, thin } = each;
        const name = groupName(factor, group);
        const noBar = whyNoBar(measure, each);
        const spoken =
          pace === null
            ? noBar
            : `${formatPace(measure, pace)}, ${formatCount(sessions, 'session')}${thin ? ', too few to tell' : ''}`;
        return (
          <Row
            key={index}
            wrap={namesAbove}
            accessible
            role="group"
            aria-label={`${name}: ${spoken}`}
            testID="pace-row"
            style={[styles.row, each === focused && { backgroundColor: phaseLook[phase].tint }]}
          >
            <AppText
              variant="small"
              color={each === leader ? color.textStrong : color.secondaryOnGrey}
              style={namesAbove ? styles.nameAbove : styles.name}
            >
              {name}
            </AppText>
            {noBar ? (
              <AppText variant="caption" color={color.secondaryOnGrey} style={styles.track}>
                {noBar}
              </AppText>
            ) : (
              <>
                <View style={styles.track}>
                  <LevelBar
                    share={pace! / fullWidth}
                    fill={phaseLook[phase].chart}
                    look={thin ? 'dashed' : each === leader ? 'solid' : 'faded'}
                  />
                </View>
                <AppText
                  variant="small"
                  tabular
                  color={thin ? color.secondary : color.textStrong}
                  style={[styles.number, { minWidth: widths.pace }]}
                >
                  {paces[index]}
                </AppText>
              </>
            )}
            <AppText
              variant="caption"
              tabular
              color={color.secondaryOnGrey}
              style={[styles.number, { minWidth: widths.count }]}
            >
              {counts[index]}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xxs },
  row: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    rowGap: 0,
    borderRadius: radius.chip,
  },
  name: { width: '34%', flexShrink: 1 },
  nameAbove: { width: '100%' },
  track: { flex: 1 },
  number: { textAlign: 'right' },
});
