import { dailyRoutes, type Answer } from '@tam/core/daily/contract';
import type { DailyPlan, PlannedTask } from '@tam/core/daily/entities';
import { owedTasks, wasDone } from '@tam/core/daily/planned-tasks';
import { canBeDone } from '@tam/core/daily/report-rules';
import { latenessAtStake, streakAtStake, timeOn } from '@tam/core/daily/stakes';
import { isClosed } from '@tam/core/settlement/routine';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useReviewerName } from '../../sync/use-reviewers';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useSavedHere, useSend } from '../../ui/use-write';
import { Refusals } from '../outbox/refusals';
import { PlannedList } from './planned-list';
import { ReportItem } from './report-item';
import { stateOf, workDateInWords } from './states';
import { SubmitBar } from './submit-bar';
import { UnsentNotice } from './unsent-notice';
import { useDayDraft } from './use-day-draft';
import type { ShownRoutine } from './use-routine';

export function ReportEditor({ routine, plan }: { routine: ShownRoutine; plan: DailyPlan }): ReactNode {
  const { day, report, today } = routine;
  const { date, memberId } = plan;
  const send = useSend();
  const reviewer = useReviewerName();
  const state = stateOf(routine, 'report', useSavedHere());
  const [draft = {}, setDraft] = useDayDraft<Record<string, Partial<Answer>>>('report', date);

  function answerFor(task: PlannedTask): Answer {
    const sent = report?.items.find(({ taskId }) => taskId === task.id);
    return {
      taskId: task.id,
      done: wasDone(task) || (sent?.done ?? false),
      note: sent?.note,
      ...draft[task.id],
    };
  }
  const change = (tasks: PlannedTask[], to: Partial<Answer>): void =>
    setDraft({ ...draft, ...Object.fromEntries(tasks.map(({ id }) => [id, { ...draft[id], ...to }])) });

  const tasks = owedTasks(plan);
  const excused = plan.tasks.filter((task) => !tasks.includes(task));
  const items = tasks.map(answerFor);
  const done = items.filter((item) => item.done).length;
  const unmarked = tasks.filter((task) => !answerFor(task).done && canBeDone(task, memberId));

  async function submit(): Promise<unknown> {
    const answer = await send(dailyRoutes.submitReport, { date, items }, `Report for ${dateInWords(date)}`);
    setDraft(undefined);
    return answer;
  }

  const footer = (
    <SubmitBar
      label={report ? 'Update report' : 'Submit report'}
      confirmation="Report sent"
      stakes={[latenessAtStake(routine, 'report'), streakAtStake(routine, items, today.streak)]}
      onSubmit={submit}
    />
  );
  const markAll = (
    <Button
      kind="quiet"
      label="Mark all done"
      disabled={unmarked.length === 0}
      onPress={() => change(unmarked, { done: true })}
    />
  );

  return (
    <Screen
      title="Daily report"
      subtitle={`${workDateInWords(date, date, today.date)} · ${state.text}`}
      footer={footer}
    >
      {report?.unsent && <UnsentNotice />}
      <Refusals about={({ route }) => route === 'submitReport'} />
      {isClosed(routine) && (
        <Notice
          tone="warn"
          title={`This day closed at ${timeOn(day, day.closesAt)}`}
          text={`What you send now is kept for ${reviewer}, but changes neither your points nor your streak.`}
        />
      )}
      <Section title={`${done} of ${items.length} done`} action={markAll}>
        <Progress thin label="Planned tasks done" done={done} total={items.length} />
        {tasks.map((task) => (
          <ReportItem
            key={task.id}
            title={task.title}
            answer={answerFor(task)}
            canBeDone={canBeDone(task, memberId)}
            onChange={(to) => change([task], to)}
          />
        ))}
      </Section>
      {excused.length > 0 && (
        <Section note="Someone else cancelled, reassigned or postponed these, so they do not count.">
          <PlannedList plan={{ ...plan, tasks: excused }} />
        </Section>
      )}
    </Screen>
  );
}
