import { useProjectTab } from '@/components/projects/project-frame';
import { SessionsTab } from '@/components/sessions/sessions-tab';

export default function SessionsRoute() {
  return <SessionsTab {...useProjectTab()} />;
}
