import { Button } from '@/components/common/button';
import { Callout } from '@/components/common/callout';
import { Card } from '@/components/common/card';
import { useStore } from '@/contexts/store-context';
import { reportFailure } from '@/hooks/failures';
import { useProjects, useSetting } from '@/hooks/records';
import { dismissReturned, RETURNED_PROJECTS } from '@/services/sync/project-deletions';

/** Says why a deleted project is back, until the writer has seen it or deletes it again. */
export function ReturnedProjectNotices() {
  const store = useStore();
  const returned = useSetting(RETURNED_PROJECTS);
  return useProjects()
    .filter(({ id }) => returned.includes(id))
    .map(({ id, title }) => (
      <Card key={id}>
        <Callout
          message={`“${title}” was deleted, but it is back: another device had work in it that the deletion would have taken. Look it over, and delete it again if you still want to.`}
        />
        <Button label="Got it" tone="soft" onPress={() => reportFailure(dismissReturned(store, id))} />
      </Card>
    ));
}
