import { useNavigation } from '@react-navigation/native';
import { reportRoutes, type ReportQuery } from '@tam/core/reports/contract';
import { onTimeRate, totalOf } from '@tam/core/reports/figures';
import { counted } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tiles';
import { DayChart } from './day-chart';
import { formatValue } from './figure';
import { PeopleTable } from './people-table';
import { useOnlineRead } from './use-online-read';

export function TaskReport({ query }: { query: ReportQuery }): ReactNode {
  const navigation = useNavigation();
  const report = useOnlineRead(reportRoutes.getTaskReport, query);
  const days = useRead(reportRoutes.getTasksByDay, query).data?.items ?? [];
  const rate = onTimeRate({ completed: totalOf(days, 'completed'), onTime: totalOf(days, 'onTime') });
  const chart = { month: query.month, days };

  return (
    <Loaded reading={report}>
      {({ items }) => (
        <>
          <Tiles
            tiles={[
              { label: 'Completed', value: totalOf(items, 'tasksCompleted') },
              { label: 'On time', value: formatValue(rate, 'rate') },
              { label: 'Reports missed', value: totalOf(items, 'reportsMissed') },
            ]}
          />
          <Section title="By day" padded>
            <DayChart
              {...chart}
              title="Completed"
              tone="info"
              height={96}
              amountOf={(day) => day.completed}
              inWords={(day) => counted(day.completed, 'task')}
            />
            <DayChart
              {...chart}
              title="Of those, late"
              tone="warn"
              height={48}
              amountOf={(day) => day.completed - day.onTime}
              inWords={(day) => counted(day.completed - day.onTime, 'task')}
            />
          </Section>
          <PeopleTable
            label="Tasks by person"
            people={items}
            figures={[
              { title: 'Completed', getValue: (row) => row.tasksCompleted },
              { title: 'On time', unit: 'rate', getValue: (row) => row.onTimeRate },
              { title: 'Reports missed', getValue: (row) => row.reportsMissed },
            ]}
            formatHeadline={(row) => counted(row.tasksCompleted, 'task')}
            onOpen={(memberId) => navigation.navigate('PastDays', { memberId })}
          />
        </>
      )}
    </Loaded>
  );
}
