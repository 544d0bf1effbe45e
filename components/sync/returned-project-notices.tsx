import { AppText } from '@/components/common/app-text';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { color } from '@/constants/tokens';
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
        <AppText variant="heading" role="alert">
          “{title}” is back
        </AppText>
        <AppText color={color.secondary}>
          It was deleted, but another device had work in it that would have been lost. Look it over, and
          delete it again if you still want to.
        </AppText>
        <Button label="Got it" tone="soft" onPress={() => reportFailure(dismissReturned(store, id))} />
      </Card>
    ));
}
