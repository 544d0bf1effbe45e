import { Copy } from '@/components/common/copy';
import { formatCount } from '@/domain/format';
import type { PhaseFilter } from '@/domain/phases';
import type { Project } from '@/domain/records';
import { useSessionLog } from '@/hooks/records';

export function OverviewFigures({ project, filter }: { project: Project; filter: PhaseFilter }) {
  const sessions = useSessionLog()(project.id).filter(({ phase }) => filter === 'all' || phase === filter);
  return <Copy>{formatCount(sessions.length, 'session')}</Copy>;
}
