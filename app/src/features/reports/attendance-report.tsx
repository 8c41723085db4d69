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
import { formatValue, formatValueWithUnit } from './figure';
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
              {
                label: 'Worked hours',
                value: formatValue(days ? toHours(totalOf(days, 'workedMin')) : null, 'hours'),
              },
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
              { title: 'Hours', unit: 'hours', getValue: (row) => row.workedHours },
              { title: 'Present', getValue: (row) => row.daysPresent },
              { title: 'Late', getValue: (row) => row.daysLate },
              { title: 'Absent', getValue: (row) => row.daysAbsent },
              { title: 'Leave', getValue: (row) => row.leaveDays },
            ]}
            formatHeadline={(row) => formatValueWithUnit(row.workedHours, 'hours')}
            onOpen={(memberId) => navigation.navigate('History', { memberId, month: query.month })}
          />
        </>
      )}
    </Loaded>
  );
}
