import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';
import { space } from '@/constants/tokens';
import type { DraftedProject } from '@/domain/drafts/drafts';
import { draftOffersOf } from '@/domain/drafts/offers';
import { DRAFT_WORDING } from '@/domain/drafts/wording';
import { useRecentWork, useSessionLog } from '@/hooks/records';
import { useAccessGate } from '@/hooks/use-access-gate';

import { openDraftForm } from './open-draft-form';

/** The ways to the next draft, when it is time for one. */
export function DraftOffers({ project }: { project: DraftedProject }) {
  const gated = useAccessGate();
  const projectId = project.id;
  const work = useRecentWork()(projectId);
  const { next, cut } = draftOffersOf(project, { ...work, sessions: useSessionLog()(projectId) });
  if (!next && !cut) return null;
  return (
    <Row wrap style={styles.offers}>
      {cut && (
        <Button
          label={DRAFT_WORDING.cut.choice}
          icon="cut-outline"
          tone="soft"
          style={styles.offer}
          onPress={gated(() => openDraftForm({ projectId, goal: 'cut' }))}
        />
      )}
      {next && (
        <Button
          label="Start the next draft"
          tone="soft"
          style={styles.offer}
          onPress={gated(() => openDraftForm({ projectId }))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  offers: { rowGap: space.md },
  offer: { flexGrow: 1 },
});
