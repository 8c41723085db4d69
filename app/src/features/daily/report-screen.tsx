import { useNavigation } from '@react-navigation/native';
import { owedTaskIds } from '@tam/core/daily/planned-tasks';
import { timeOn } from '@tam/core/daily/stakes';
import { isClosed } from '@tam/core/settlement/routine';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { Empty } from '../../ui/empty';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { ReportEditor } from './report-editor';
import { useRoutine, type ShownRoutine } from './use-routine';

function describeMissingPlan(routine: ShownRoutine): { title: string; text: string } {
  const { day } = routine;
  if (!day.expected) return { title: 'No report is due', text: 'You are off today.' };
  if (isClosed(routine)) {
    const title = `This day closed at ${timeOn(day, day.closesAt)}`;
    return { title, text: 'It had no plan, so there is nothing to report on.' };
  }
  return { title: 'A report needs a plan', text: 'It says which of the planned tasks you finished.' };
}

function NothingToReport({ routine }: { routine: ShownRoutine }): ReactNode {
  const navigation = useNavigation();
  if (routine.plan) {
    const text =
      'Someone else cancelled, reassigned or postponed every task in your plan. Your streak is safe.';
    return <Empty icon={ClipboardCheck} title="No report is due" text={text} />;
  }
  const label = routine.day.expected && !isClosed(routine) ? 'Make the plan' : 'Plan the next working day';
  return (
    <Empty
      icon={ClipboardCheck}
      {...describeMissingPlan(routine)}
      action={{ label, onPress: () => navigation.navigate('Plan') }}
    />
  );
}

export function ReportScreen(): ReactNode {
  const reading = useRoutine();
  const routine = reading.data;
  if (routine?.plan && owedTaskIds(routine.plan).length > 0)
    return <ReportEditor routine={routine} plan={routine.plan} />;
  return (
    <Screen title="Daily report">
      <Loaded reading={reading}>{(data) => <NothingToReport routine={data} />}</Loaded>
    </Screen>
  );
}
