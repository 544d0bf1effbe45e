import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon, IconBadge } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { color, phaseLook, space } from '@/constants/tokens';
import type { PhaseFilter } from '@/domain/phases';
import type { Finding, Findings } from '@/domain/statistics/findings';

import { ChartCard, FoldedCard } from './chart-card';
import { factorsWithoutFinding, findingIcon, findingWording, withoutFinding } from './pace-wording';
import { scopeOf } from './wording';

const CARD = { testID: 'card-findings', title: 'What works for you' };

interface Props extends Findings {
  filter: PhaseFilter;
  /** Shows the paces that the finding rests on. */
  onOpen: (finding: Finding) => void;
}

export function FindingsCard({ filter, onOpen, ...found }: Props) {
  if (found.findings.length === 0) {
    const { note, detail } = withoutFinding(found);
    return (
      <FoldedCard {...CARD} note={note}>
        <AppText variant="caption">{detail}</AppText>
      </FoldedCard>
    );
  }
  const rest = filter === 'all' ? '' : factorsWithoutFinding(found);
  return (
    <ChartCard {...CARD} subtitle={scopeOf(filter, 'all time')}>
      {found.findings.map((finding, index) => {
        const { headline, detail } = findingWording(finding);
        const { icon, text, tint } = phaseLook[finding.phase];
        return (
          <Tappable key={index} testID="finding" onPress={() => onOpen(finding)} style={styles.finding}>
            <IconBadge
              name={filter === 'all' ? icon : findingIcon(finding)}
              size={space.xxl}
              color={text}
              tint={tint}
            />
            <View style={styles.words}>
              <AppText variant="strong">{headline}</AppText>
              <AppText variant="caption">{detail}</AppText>
            </View>
            <Icon name="chevron-forward" size={16} color={color.secondary} />
          </Tappable>
        );
      })}
      {rest !== '' && <AppText variant="caption">{rest}</AppText>}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
