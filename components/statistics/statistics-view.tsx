import { PageBody } from '@/components/common/page';
import type { ProjectTabProps } from '@/components/projects/project-frame';

import { OverviewFigures } from './overview-figures';

export function StatisticsView({ project, filter }: ProjectTabProps) {
  return (
    <PageBody>
      <OverviewFigures project={project} filter={filter} />
    </PageBody>
  );
}
