import { leaveRoutes } from '@tam/core/leave/contract';
import { balanceInWords, signedDays } from '@tam/core/leave/words';
import { momentInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Tiles } from '../../ui/tiles';
import { YearStepper, type YearProps } from './year-stepper';

/** A member's annual leave in one year, with the sum and the adjustments behind it. */
export function Balance({ memberId, year, onYear }: YearProps & { memberId: string }): ReactNode {
  const { timezone } = useMe().company;
  const nameOf = useNames();
  const today = useDate();
  const balance = useRead(leaveRoutes.getLeaveBalance, { memberId, year }).data;
  const adjustments =
    useRead(leaveRoutes.listLeaveAdjustments, { memberId, year, limit: 200 }).data?.items ?? [];

  return (
    <Stack gap="sm">
      <YearStepper year={year} onYear={onYear} />
      <Tiles
        tiles={[
          {
            label: 'Days left',
            value: balance?.remaining ?? '–',
            tone: balance && balance.remaining < 0 ? 'bad' : 'plain',
          },
          { label: 'Approved', value: balance?.taken ?? '–' },
          { label: 'Waiting', value: balance?.pending ?? '–' },
        ]}
      />
      <Text variant="small" tone="muted">
        {balance ? balanceInWords(balance) : ' '}
      </Text>
      {adjustments.length > 0 && (
        <Section>
          {adjustments.map(({ id, reason, authorId, at, days }) => (
            <Row
              key={id}
              title={reason}
              detail={`${nameOf(authorId)} · ${momentInWords(at, timezone, today)}`}
              value={signedDays(days)}
            />
          ))}
        </Section>
      )}
    </Stack>
  );
}
