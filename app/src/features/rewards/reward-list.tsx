import { rewardRoutes } from '@tam/core/rewards/contract';
import { streakInWords } from '@tam/core/rewards/words';
import { counted, dateInWords } from '@tam/core/time/words';
import Award from 'lucide-react-native/icons/award';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';

/** Few enough that the records under them stay within reach. */
const PAGE_SIZE = 5;

export function RewardList({ memberId }: { memberId: string }): ReactNode {
  const nameOf = useNames();
  const today = useDate();
  const { data: rewards, loadMore } = usePages(rewardRoutes.listRewards, { memberId, limit: PAGE_SIZE });
  if (!rewards) return null;
  return (
    <Section title="Badges and bonuses">
      {rewards.length === 0 && <Row icon={Award} title="No badges yet" />}
      {rewards.map(({ id, date, streakLength, points, giverId, reason }) => (
        <Row
          key={id}
          leading={<Icon glyph={giverId ? Gift : Award} tone="accent" size={24} />}
          title={giverId ? `Bonus from ${nameOf(giverId)}` : `${streakInWords(streakLength)} badge`}
          detail={[dateInWords(date, today), reason].filter(Boolean).join(' · ')}
          value={<Tag label={`+${counted(points, 'point')}`} tone="good" />}
        />
      ))}
      {loadMore && <Button kind="quiet" label="Show earlier ones" onPress={loadMore} />}
    </Section>
  );
}
