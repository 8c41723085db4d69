import { StackActions, useNavigation } from '@react-navigation/native';
import type { CheckInType } from '@tam/core/check-ins/entities';
import { dateToPlan } from '@tam/core/daily/plan-rules';
import { owedTaskIds } from '@tam/core/daily/planned-tasks';
import { isOwed } from '@tam/core/settlement/routine';
import type { LocalDate } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { useRoutine } from '../daily/use-routine';

const STEPS = {
  in: { label: 'Plan the day', screen: 'Plan' },
  out: { label: 'Write daily report', screen: 'Report' },
} as const;

function useIsNext(after: CheckInType, date: LocalDate): boolean {
  const routine = useRoutine(after === 'in' ? date : undefined).data;
  if (!routine) return false;
  const { schedule, now, plan, report } = routine;
  if (after === 'in') return !plan && isOwed(routine, 'plan') && dateToPlan(schedule, now) === date;
  return !report && !!plan && owedTaskIds(plan).length > 0;
}

/** A receipt's buttons. A clock-in leads on to the plan and a clock-out to the report, while that is open. */
export function NextStep({ after, date }: { after: CheckInType; date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  if (!useIsNext(after, date))
    return <Button large kind="primary" label="Done" onPress={navigation.goBack} />;
  const { label, screen } = STEPS[after];
  return (
    <Inline wrap>
      <Button large label="Done" onPress={navigation.goBack} />
      <Button
        large
        grow
        kind="primary"
        label={label}
        onPress={() => navigation.dispatch(StackActions.replace(screen))}
      />
    </Inline>
  );
}
