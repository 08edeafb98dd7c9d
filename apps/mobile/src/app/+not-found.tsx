import { DeadEnd } from '@/features/shell/DeadEnd';

export default function NotFound() {
  return <DeadEnd reason="notFound" />;
}
