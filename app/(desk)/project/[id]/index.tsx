import { ProjectFrame } from '@/components/projects/project-frame';
import { OverviewTab } from '@/components/projects/overview-tab';

export default function OverviewRoute() {
  return <ProjectFrame tab="Overview" content={OverviewTab} />;
}
