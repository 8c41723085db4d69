import type { Standing } from '@tam/core/rewards/entities';
import { nextBadgeAt } from '@tam/core/rewards/next-badge';
import { rulesOn } from '@tam/core/schedule/employment';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Inline } from '../../ui/layout';
import { Progress } from '../../ui/progress';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Tiles } from '../../ui/tiles';

export function StandingSummary({ points, currentStreak, bestStreak }: Standing): ReactNode {
  const rules = rulesOn(useMe().schedule, useDate());
  const { streakRewardDays, streakRewardPoints } = rules;
  const goal = nextBadgeAt(currentStreak, rules);
  return (
    <>
      <Tiles
        tiles={[
          { label: 'Streak', value: currentStreak, tone: currentStreak > 0 ? 'accent' : undefined },
          { label: 'Best streak', value: bestStreak },
          { label: 'Points', value: points, tone: points < 0 ? 'bad' : undefined },
        ]}
      />
      {goal !== null && (
        <Section padded>
          <Inline wrap gap="xs" justify="space-between">
            <Text variant="strong">{counted(goal - currentStreak, 'day')} to the next badge</Text>
            <Tag label={`+${counted(streakRewardPoints, 'point')}`} tone="accent" />
          </Inline>
          <Progress
            label="Days towards the next badge"
            done={currentStreak % streakRewardDays}
            total={streakRewardDays}
          />
          <Text variant="small" tone="muted">
            A day counts when every planned task is reported done. Days off and leave never break a streak.
          </Text>
        </Section>
      )}
    </>
  );
}
