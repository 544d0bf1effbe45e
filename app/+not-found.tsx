import { NotFoundScreen } from '@/components/common/not-found-screen';

export default function NotFound() {
  return <NotFoundScreen what="page" />;
}
