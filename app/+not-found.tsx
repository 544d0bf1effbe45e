import { DeadEnd } from '@/components/common/dead-end';

export default function NotFound() {
  return <DeadEnd what="page" />;
}
