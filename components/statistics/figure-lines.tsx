import { Fragment } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PhaseMark } from '@/components/charts/chart-key';
import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { color, line, space } from '@/constants/tokens';
import { NO_VALUE } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import { useTextScale } from '@/hooks/use-text-scale';

import { Explanation, FigureButton, useOpenFigure, type FigureToggle } from './explanation';
import type { Figure } from './figures/figure';
import type { FigureLayout } from './figures/overview-groups';

interface Props extends FigureLayout {
  filter: PhaseFilter;
  /** Whether a hairline parts the lines that follow a large figure. */
  ruled?: boolean;
  style?: ViewStyle;
}

/** A longer value moves to a line of its own rather than break. */
const LONGEST_SQUEEZED_VALUE = 7;
const LARGEST_TEXT_SIDE_BY_SIDE = 1.3;

/** Figures in as little height as a thumb allows. Each opens its explanation under its line. */
export function FigureLines({ figures, lead, lines, filter, ruled = true, style }: Props) {
  const [openKey, onToggle] = useOpenFigure();
  const fitting = useTextScale() > LARGEST_TEXT_SIDE_BY_SIDE ? lines.flat().map((key) => [key]) : lines;
  const propsOf = (key: string) => ({ ...figures[key]!, figureKey: key, open: key === openKey, onToggle });
  const explain = (keys: string[]) => {
    if (openKey === null || !keys.includes(openKey)) return null;
    const { caption, explanation, phase } = figures[openKey]!;
    // Side by side there is no room for captions.
    const text = keys.length > 1 && caption ? `${caption}. ${explanation}` : explanation;
    return <Explanation text={text} filter={phase ?? filter} />;
  };
  return (
    <View style={style}>
      {lead !== undefined && <LeadFigure {...propsOf(lead)} />}
      {lead !== undefined && explain([lead])}
      {fitting.map((keys, index) => (
        <Fragment key={index}>
          {keys.length === 1 ? (
            <FigureRow {...propsOf(keys[0]!)} />
          ) : (
            <View style={[styles.cells, ruled && (index > 0 || lead !== undefined) && styles.ruled]}>
              {keys.map((key, column) => (
                <FigureCell
                  key={column}
                  {...propsOf(key)}
                  columns={Math.max(keys.length, 3)}
                  isLast={column === keys.length - 1}
                />
              ))}
            </View>
          )}
          {explain(keys)}
        </Fragment>
      ))}
    </View>
  );
}

type FigureProps = Figure & FigureToggle;

const inkOf = (value: string) => (value === NO_VALUE ? color.secondary : color.textStrong);

function LeadFigure({ figureKey, open, onToggle, label, value, caption }: FigureProps) {
  return (
    <FigureButton figureKey={figureKey} open={open} onToggle={onToggle} style={styles.lead}>
      <AppText testID="value" variant={value === NO_VALUE ? 'strong' : 'leadNumber'} color={inkOf(value)}>
        {value}
      </AppText>
      <AppText variant="small" color={color.secondary} style={styles.label}>
        {label.toLowerCase()}
      </AppText>
      {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
    </FigureButton>
  );
}

function FigureRow({ figureKey, open, onToggle, label, value, caption }: FigureProps) {
  return (
    <FigureButton figureKey={figureKey} open={open} onToggle={onToggle} style={[styles.row, styles.ruled]}>
      <AppText variant="small" color={color.secondaryOnGrey} style={styles.rowLabel}>
        {label}
      </AppText>
      <AppText variant="caption" style={styles.caption}>
        {caption}
      </AppText>
      <AppText testID="value" variant="strong" color={inkOf(value)} style={styles.value}>
        {value}
      </AppText>
    </FigureButton>
  );
}

interface CellProps extends FigureProps {
  columns: number;
  isLast: boolean;
}

/** Cells line up from one line to the next, unless one needs more room, which the last then gives up. */
function FigureCell({ figureKey, open, onToggle, label, value, phase, met, columns, isLast }: CellProps) {
  const mark = met ? (
    <Icon name="checkmark-circle" size={15} color={color.success} />
  ) : (
    phase && <PhaseMark phase={phase} />
  );
  const number = (
    <AppText testID="value" variant="strong" color={inkOf(value)}>
      {value}
    </AppText>
  );
  return (
    <FigureButton
      figureKey={figureKey}
      open={open}
      onToggle={onToggle}
      aria-label={met ? `${value} ${label}, met` : undefined}
      style={[
        styles.cell,
        isLast
          ? value.length <= LONGEST_SQUEEZED_VALUE && styles.lastCell
          : { minWidth: `${100 / columns}%`, paddingRight: space.sm },
      ]}
    >
      {mark ? (
        <Row gap="xs">
          {mark}
          {number}
        </Row>
      ) : (
        number
      )}
      <AppText variant="caption">{phase ? label : label.toLowerCase()}</AppText>
    </FigureButton>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: line.thin, borderColor: color.greyFill },
  lead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs + space.xxs,
  },
  label: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  rowLabel: { maxWidth: '52%' },
  caption: { flex: 1, minWidth: '22%', textAlign: 'right' },
  value: { flexShrink: 1, textAlign: 'right' },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { paddingVertical: space.xs + space.xxs },
  lastCell: { flexGrow: 1, flexBasis: '20%' },
});
