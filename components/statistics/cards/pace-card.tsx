import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelBar } from '@/components/charts/level-bar';
import { AppText } from '@/components/common/app-text';
import { Row } from '@/components/common/row';
import { SegmentedControl } from '@/components/common/segmented-control';
import { color, phaseLook, space, typeScale } from '@/constants/tokens';
import { useKeptPick } from '@/contexts/kept-state';
import { textWidth } from '@/domain/charts/labels';
import { NO_VALUE, capitalise, formatCount, formatNumber } from '@/domain/format';
import { PHASES, PHASE_NAMES, type Phase } from '@/domain/phases';
import { paceOf, type PaceKind } from '@/domain/statistics/pace';
import { phasePaceOf, type Factor, type PaceGroup } from '@/domain/statistics/pace-groups';
import type { PeriodReport } from '@/domain/statistics/period-report';
import { useTextScale } from '@/hooks/use-text-scale';

import { ChartCard, type PeriodCardProps } from './chart-card';
import { PACE_UNITS, formatPace, groupName, paceReading } from './pace-wording';
import { scopeOf } from './wording';

const FACTOR_CHOICES = [
  { value: 'timeOfDay', label: 'Time' },
  { value: 'dayType', label: 'Day' },
  { value: 'place', label: 'Place' },
  { value: 'length', label: 'Length' },
] as const;

const MOST_PLACES = 6;
const LONGEST_NAME_BESIDE = 16;

/** Paces of different phases cannot be compared, so All shows one: Writing, or else the phase with the most time. */
function mainPhaseOf({ totals, paceKinds }: PeriodReport): Phase {
  if (paceOf(paceKinds.writing, totals.writing) !== null) return 'writing';
  return PHASES.reduce((most, phase) => (totals[phase].ms > totals[most].ms ? phase : most), 'writing');
}

export function PaceCard({ report, filter, scope }: PeriodCardProps) {
  const phase = filter === 'all' ? mainPhaseOf(report) : filter;
  const { kind, sessions, factors } = useMemo(
    () => phasePaceOf(report.tally, phase, report.paceKinds[phase]),
    [report, phase],
  );
  const choices = FACTOR_CHOICES.filter(({ value }) => value !== 'length' || phase !== 'research');
  const [picked, pick] = useKeptPick<Factor>('pace factor');
  const factor = choices.find(({ value }) => value === picked)?.value ?? 'timeOfDay';
  const groups = factors[factor].slice(0, MOST_PLACES);
  const hidden = factors[factor].length - groups.length;
  const paced = groups.filter(({ pace }) => pace !== null);
  const notes = [
    paced.some(({ thin }) => thin) && 'Dashed: too few sessions to tell.',
    hidden > 0 && `${formatCount(hidden, 'rarer place')} not shown.`,
    factor === 'length' && 'A session can be short because it went well.',
    filter === 'all' && 'Choose a phase above for its own pace.',
  ].filter(Boolean);

  return (
    <ChartCard testID="card-pace" title="Your pace" subtitle={scopeOf(phase, scope)}>
      {sessions > 0 && <SegmentedControl label="Pace by" choices={choices} value={factor} onChange={pick} />}
      {paced.length > 0 ? (
        <>
          <PaceRows groups={groups} factor={factor} kind={kind} phase={phase} />
          {notes.length > 0 && <AppText variant="caption">{notes.join(' ')}</AppText>}
        </>
      ) : (
        <AppText variant="caption">
          {sessions === 0
            ? `A pace needs a timed ${filter === 'all' ? '' : `${PHASE_NAMES[phase]} `}session of a minute or more${kind === 'wordsRevised' ? ', with its words revised,' : ''} in this period.`
            : `Give your sessions ${factor === 'place' ? 'a place' : 'a start and an end'}, and they will be compared here.`}
        </AppText>
      )}
    </ChartCard>
  );
}

interface RowsProps {
  groups: PaceGroup[];
  factor: Factor;
  kind: PaceKind;
  phase: Phase;
}

function PaceRows({ groups, factor, kind, phase }: RowsProps) {
  const textScale = useTextScale();
  const widthOf = (texts: string[], { fontSize }: { fontSize: number }) =>
    Math.max(...texts.map((text) => textWidth(text, fontSize))) * textScale + space.xs;
  const paces = groups.map(({ pace }) => (pace === null ? NO_VALUE : formatPace(pace)));
  const counts = groups.map(({ sessions }) => formatNumber(sessions));
  const widths = { pace: widthOf(paces, typeScale.small), count: widthOf(counts, typeScale.caption) };
  const namesAbove = groups.some(
    ({ group }) => groupName(factor, group).length * textScale > LONGEST_NAME_BESIDE,
  );
  const highest = (some: PaceGroup[]) => Math.max(0, ...some.map(({ pace }) => pace ?? 0));
  const [fullWidth, leading] = [highest(groups) || 1, highest(groups.filter(({ thin }) => !thin))];
  return (
    <View style={styles.rows}>
      <AppText variant="caption" aria-hidden style={styles.number}>
        {capitalise(PACE_UNITS[kind])} · sessions
      </AppText>
      {groups.map(({ group, pace, sessions, thin }, index) => {
        const name = groupName(factor, group);
        const leads = !thin && pace === leading;
        const spoken =
          pace === null
            ? 'no sessions'
            : `${paceReading(kind, pace)}, ${formatCount(sessions, 'session')}${thin ? ', too few to tell' : ''}`;
        return (
          <Row
            key={index}
            wrap={namesAbove}
            accessible
            role="group"
            aria-label={`${name}: ${spoken}`}
            testID="pace-row"
          >
            <AppText
              variant="small"
              color={leads ? color.textStrong : color.secondaryOnGrey}
              style={namesAbove ? styles.nameAbove : styles.name}
            >
              {name}
            </AppText>
            <View style={styles.track}>
              {pace !== null && (
                <LevelBar
                  share={pace / fullWidth}
                  fill={phaseLook[phase].chart}
                  look={thin ? 'dashed' : leads ? 'solid' : 'faded'}
                />
              )}
            </View>
            <AppText
              variant="small"
              tabular
              color={thin ? color.secondary : color.textStrong}
              style={[styles.number, { minWidth: widths.pace }]}
            >
              {paces[index]}
            </AppText>
            <AppText variant="caption" tabular style={[styles.number, { minWidth: widths.count }]}>
              {counts[index]}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  name: { width: '29%', flexShrink: 1 },
  nameAbove: { width: '100%' },
  track: { flex: 1 },
  number: { textAlign: 'right' },
});
