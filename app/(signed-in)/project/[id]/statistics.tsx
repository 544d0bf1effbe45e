import { ProjectFrame } from '@/components/projects/project-frame';
import { StatisticsView } from '@/components/statistics/statistics-view';

export default function StatisticsRoute() {
  return <ProjectFrame tab="Statistics" content={StatisticsView} />;
}
