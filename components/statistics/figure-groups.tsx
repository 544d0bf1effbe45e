import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { space } from '@/constants/tokens';
import { capitalise } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';

import { CardHeading, FoldedCard } from './cards/chart-card';
import { FigureLines } from './figure-lines';
import type { FigureGroup } from './figures/overview-groups';

interface Props {
  groups: FigureGroup[];
  filter: PhaseFilter;
  scope: string;
}

/** A card for each group, and then one line for all those that have nothing to say. */
export function FigureGroups({ groups, filter, scope }: Props) {
  const empty = groups.filter(({ whyEmpty }) => whyEmpty);
  return (
    <>
      {groups
        .filter(({ whyEmpty }) => !whyEmpty)
        .map(({ id, title, icon, ...layout }) => (
          <Card key={id} testID={`card-${id}`} style={styles.card}>
            <CardHeading title={title} subtitle={scope} icon={icon} filter={filter} />
            <FigureLines {...layout} filter={filter} />
          </Card>
        ))}
      {empty[0] && (
        <FoldedCard
          testID={`card-${empty[0].id}`}
          title={foldedTitle(empty)}
          icon={empty[0].icon}
          filter={filter}
          note={empty[0].whyEmpty!}
        >
          {empty.map(({ id, title, ...layout }) => (
            <View key={id}>
              {empty.length > 1 && (
                <AppText variant="label" style={styles.name}>
                  {title}
                </AppText>
              )}
              <FigureLines {...layout} filter={filter} />
            </View>
          ))}
        </FoldedCard>
      )}
    </>
  );
}

function foldedTitle(groups: FigureGroup[]): string {
  if (groups.length > 3) return 'All figures';
  return capitalise(
    groups
      .map(({ id }) => id)
      .join(', ')
      .replace(/, (\w+)$/, ' and $1'),
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xxs, paddingBottom: space.xs },
  name: { marginTop: space.sm },
});
