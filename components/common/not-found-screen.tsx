import { useGoBack } from '@/hooks/use-go-back';

import { Button } from './button';
import { EmptyNotice } from './empty-notice';
import { Page, PageBody } from './page';

/** For an unknown address or a deleted record. */
export function NotFoundScreen({ what }: { what: 'page' | 'project' | 'draft' | 'session' | 'task' }) {
  const goBack = useGoBack();
  const message = what === 'page' ? 'The link may be mistyped or out of date.' : 'It may have been deleted.';
  return (
    <Page title="Not found">
      <PageBody>
        <EmptyNotice icon="compass" title={`This ${what} is not here`} message={message}>
          <Button label="Go back" onPress={goBack} />
        </EmptyNotice>
      </PageBody>
    </Page>
  );
}
