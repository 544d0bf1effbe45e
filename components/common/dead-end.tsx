import { goBack } from '@/hooks/navigation';

import { BlankSlate } from './blank-slate';
import { Button } from './button';
import { Page, PageBody } from './page';

/** For an unknown address or a deleted record. */
export function DeadEnd({ what }: { what: 'page' | 'project' | 'session' | 'task' }) {
  const message = what === 'page' ? 'The link may be mistyped or out of date.' : 'It may have been deleted.';
  return (
    <Page title="Not found">
      <PageBody>
        <BlankSlate icon="compass" title={`This ${what} is not here`} message={message}>
          <Button label="Go back" onPress={goBack} />
        </BlankSlate>
      </PageBody>
    </Page>
  );
}
