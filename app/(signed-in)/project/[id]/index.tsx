import { OverviewTab } from '@/components/projects/overview-tab';
import { useProjectTab } from '@/components/projects/project-frame';

export default function OverviewRoute() {
  return <OverviewTab {...useProjectTab()} />;
}
