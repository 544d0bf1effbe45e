import { useProjectTab } from '@/components/projects/project-frame';
import { StatisticsView } from '@/components/statistics/statistics-view';

export default function StatisticsRoute() {
  return <StatisticsView {...useProjectTab()} />;
}
