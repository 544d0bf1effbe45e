import { OverviewTab } from '@/components/projects/overview-tab';
import { ProjectFrame } from '@/components/projects/project-frame';

export default function OverviewRoute() {
  return <ProjectFrame tab="Overview" content={OverviewTab} />;
}
