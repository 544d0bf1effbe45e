import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';
import { DRAFT_WORDING } from '@/domain/drafts/wording';
import { formatCount } from '@/domain/format';
import { readCount } from '@/domain/forms/count-text';

/** For a typed target that is under the manuscript's length. With no `total` that is the typed start count. */
export function CutOffer({ total, onPress }: { total?: number; onPress: () => void }) {
  const [startCount, targetWords] = useWatch({ name: ['startCount', 'targetWords'] });
  const excess = (total ?? readCount(startCount) ?? 0) - (readCount(targetWords) || Infinity);
  return (
    excess > 0 && (
      <Row>
        <AppText variant="caption" fill>
          The manuscript is {formatCount(excess, 'word')} over this target.
        </AppText>
        <Button label={DRAFT_WORDING.cut.choice} tone="soft" onPress={onPress} />
      </Row>
    )
  );
}
