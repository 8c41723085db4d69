import { StackActions, useNavigation } from '@react-navigation/native';
import { dateToPlan, plannableDates } from '@tam/core/daily/plan-rules';
import { timeOn } from '@tam/core/daily/stakes';
import { timeliness } from '@tam/core/daily/timeliness';
import { scheduledDay } from '@tam/core/schedule/scheduled-day';
import type { LocalDate } from '@tam/core/time/dates';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate, useNow, useWorkDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/fields/choice-field';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Refusals } from '../outbox/refusals';
import { PlanEditor } from './plan-editor';
import { PlannedList } from './planned-list';
import { workDateInWords } from './states';
import { UnsentNotice } from './unsent-notice';
import { useRoutine } from './use-routine';

export function PlanScreen(): ReactNode {
  const navigation = useNavigation();
  const { schedule } = useMe();
  const now = useNow();
  const [today, workDate] = [useDate(), useWorkDate()];
  const [chosen, setChosen] = useState<LocalDate>();
  const dates = plannableDates(schedule, now).filter((each) => now < scheduledDay(schedule, each).closesAt);
  const date = dates.find((each) => each === chosen) ?? dateToPlan(schedule, now);
  const reading = useRoutine(date);
  const routine = reading.data;

  const header = (
    <>
      <Choices
        options={dates.map((value) => ({ value, label: workDateInWords(value, workDate, today) }))}
        value={date}
        onChange={setChosen}
      />
      {routine?.plan?.unsent && <UnsentNotice />}
      <Refusals about={({ route }) => route === 'submitPlan'} />
    </>
  );
  if (routine && (!routine.plan || timeliness(routine.day, 'plan', now) === 'on_time')) {
    return <PlanEditor key={date} routine={routine} header={header} />;
  }

  const openReport = (): void => navigation.dispatch(StackActions.replace('Report'));
  return (
    <Screen
      title="Daily plan"
      footer={routine && <Button kind="primary" label="Go to the report" onPress={openReport} />}
    >
      {header}
      <Loaded reading={reading}>
        {({ day, plan }) =>
          plan && (
            <Section
              note={`A submitted plan cannot change after its deadline, which was ${timeOn(day, day.planDueAt)}.`}
            >
              <PlannedList plan={plan} />
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
