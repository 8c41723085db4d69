import { useNavigation } from '@react-navigation/native';
import { reportRoutes, type ReportQuery } from '@tam/core/reports/contract';
import { toHours, totalOf } from '@tam/core/reports/figures';
import { durationInWords } from '@tam/core/time/words';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Tiles } from '../../ui/tiles';
import { DayChart } from './day-chart';
import { PeopleTable } from './people-table';
import { useOnlineRead } from './use-online-read';

export function AttendanceReport({ query }: { query: ReportQuery }): ReactNode {
  const navigation = useNavigation();
  const report = useOnlineRead(reportRoutes.getAttendanceReport, query);
  const days = useRead(reportRoutes.getAttendanceByDay, query).data?.items;
  const chart = { month: query.month, days: days ?? [] };

  return (
    <Loaded reading={report}>
      {({ items }) => (
        <>
          <Tiles
            tiles={[
              { label: 'Days present', value: totalOf(items, 'daysPresent') },
              { label: 'Days late', value: totalOf(items, 'daysLate') },
              { label: 'Days absent', value: totalOf(items, 'daysAbsent') },
              { label: 'Leave days', value: totalOf(items, 'leaveDays') },
              // From minutes, since each person's hours are already rounded.
              { label: 'Worked hours', value: days ? toHours(totalOf(days, 'workedMin')) : '–' },
            ]}
          />
          <Section title="By day" padded>
            <DayChart
              {...chart}
              title="Hours"
              tone="info"
              height={96}
              amountOf={(day) => toHours(day.workedMin)}
              inWords={(day) => durationInWords(day.workedMin)}
            />
            <DayChart
              {...chart}
              title="Minutes late"
              tone="warn"
              height={48}
              amountOf={(day) => day.lateMin}
              inWords={(day) => durationInWords(day.lateMin)}
            />
          </Section>
          <PeopleTable
            label="Attendance by person"
            people={items}
            figures={[
              { title: 'Hours', unit: 'hours', of: (row) => row.workedHours },
              { title: 'Present', of: (row) => row.daysPresent },
              { title: 'Late', of: (row) => row.daysLate },
              { title: 'Absent', of: (row) => row.daysAbsent },
              { title: 'Leave', of: (row) => row.leaveDays },
            ]}
            headline={(row) => `${row.workedHours} h`}
            onOpen={(memberId) => navigation.navigate('History', { memberId, month: query.month })}
          />
        </>
      )}
    </Loaded>
  );
}
