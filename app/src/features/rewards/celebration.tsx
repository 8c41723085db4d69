import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, type ReactNode } from 'react';
import { useDraft } from '../../sync/use-draft';
import type { Badge } from './badge-dialog';

// A failed import must not crash Today. `celebratedId` stays unchanged, so the next launch retries.
const BadgeDialog = lazy(() => import('./badge-dialog').catch(() => ({ default: (): ReactNode => null })));

/** Shows a badge once on each device, and goes away without a tap. */
export function Celebration({ badge }: { badge: Badge }): ReactNode {
  const [celebratedId, setCelebratedId] = useDraft<string>('celebrated-badge');
  const isFocused = useIsFocused();
  if (!isFocused || celebratedId === badge.id) return null;
  return (
    <Suspense>
      <BadgeDialog badge={badge} onClose={() => setCelebratedId(badge.id)} />
    </Suspense>
  );
}
