import { ProjectFrame } from '@/components/projects/project-frame';
import { SessionsTab } from '@/components/sessions/sessions-tab';

export default function SessionsRoute() {
  return <ProjectFrame tab="Sessions" content={SessionsTab} />;
}
