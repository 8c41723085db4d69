import { useNavigation } from '@react-navigation/native';
import { dayInWords } from '@tam/core/schedule/words';
import { progressInWords } from '@tam/core/sources/words';
import type { BoardEntry } from '@tam/core/team/entities';
import { clockingInWords } from '@tam/core/team/words';
import { dateInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { PresenceTag, SubmissionTag } from './tags';

export function PersonDay({ entry }: { entry: BoardEntry }): ReactNode {
  const { memberId, day, firstIn, presence, plan, report, plannedTasks, doneTasks } = entry;
  const navigation = useNavigation();
  const { timezone } = useMe().company;
  const openPlans = (): void => navigation.navigate('PastDays', { memberId });
  return (
    <Section title={dateInWords(day.date, useDate())}>
      <Row
        title={clockingInWords(entry, timezone)}
        detail={firstIn && dayInWords(day)}
        value={<PresenceTag presence={presence} />}
        onPress={() => navigation.navigate('Day', { date: day.date, memberId })}
      />
      <Row
        title="Plan"
        detail={plannedTasks > 0 && progressInWords({ done: doneTasks, total: plannedTasks })}
        value={<SubmissionTag state={plan} />}
        onPress={openPlans}
      />
      <Row title="Report" value={<SubmissionTag state={report} />} onPress={openPlans} />
    </Section>
  );
}
