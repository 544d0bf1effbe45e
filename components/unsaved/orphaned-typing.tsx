import { useEffect, useState } from 'react';

import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { NotFoundScreen } from '@/components/common/not-found-screen';
import { Page, PageBody } from '@/components/common/page';
import { useStore } from '@/contexts/store-context';
import { RECORD_NOUNS, type Kind } from '@/domain/records';
import { reportFailure } from '@/hooks/failures';
import { goBack } from '@/hooks/navigation';
import { useUnsaved } from '@/hooks/use-unsaved';
import { discardUnsaved } from '@/services/unsaved/unsaved-forms';

/** The fields that still mean something without their record. */
const PROSE_FIELDS = { title: 'Title', notes: 'Notes', placeName: 'Place name' };

/** Stands in for the form of a record that is gone, and shows any text that was typed for it. */
export function OrphanedTyping({ kind, id }: { kind: Kind; id: string }) {
  const store = useStore();
  const typed = useUnsaved({ form: kind, id })?.typed;
  const [texts] = useState(() =>
    Object.entries(PROSE_FIELDS)
      .map(([name, label]) => ({ label, text: String(typed?.[name] ?? '').trim() }))
      .filter(({ text }) => text !== ''),
  );
  useEffect(() => {
    // It would be offered for ever.
    if (texts.length === 0) reportFailure(discardUnsaved(store, { form: kind, id }));
  }, [id, kind, store, texts]);
  if (texts.length === 0) return <NotFoundScreen what={RECORD_NOUNS[kind]} />;

  const discard = () => {
    goBack();
    reportFailure(discardUnsaved(store, { form: kind, id }));
  };
  return (
    <Page title="Not saved" onBack={goBack} sheet>
      <PageBody>
        <AppText>
          This {RECORD_NOUNS[kind]} has been deleted. What you typed stays here for you to copy, until you
          discard it.
        </AppText>
        {texts.map(({ label, text }) => (
          <Card key={label}>
            <AppText variant="label">{label}</AppText>
            <AppText selectable>{text}</AppText>
          </Card>
        ))}
        <Button label="Discard what I typed" icon="trash-outline" tone="danger" onPress={discard} />
      </PageBody>
    </Page>
  );
}
