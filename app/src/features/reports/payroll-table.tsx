import { useNavigation } from '@react-navigation/native';
import { reportRoutes } from '@tam/core/reports/contract';
import type { Month } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Loaded } from '../../ui/loaded';
import { formatValueWithUnit } from './figure';
import { PeopleTable } from './people-table';

/** The figures that the export will hold. */
export function PayrollTable({ month }: { month: Month }): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded reading={useRead(reportRoutes.getPayroll, { month })}>
      {({ items }) => (
        <PeopleTable
          label="Hours, and days of leave"
          people={items}
          figures={[
            { title: 'Paid', unit: 'hours', getValue: (row) => row.paidHours },
            { title: 'Worked', unit: 'hours', getValue: (row) => row.workedHours },
            { title: 'Overtime', unit: 'hours', getValue: (row) => row.overtimeHours },
            { title: 'Holiday', unit: 'hours', getValue: (row) => row.holidayHours },
            { title: 'Annual', unit: 'days', getValue: (row) => row.annualLeaveDays },
            { title: 'Sick', unit: 'days', getValue: (row) => row.sickLeaveDays },
            { title: 'Unpaid', unit: 'days', getValue: (row) => row.unpaidLeaveDays },
          ]}
          formatHeadline={(row) => `${formatValueWithUnit(row.paidHours, 'hours')} paid`}
          onOpen={(memberId) => navigation.navigate('History', { memberId, month })}
        />
      )}
    </Loaded>
  );
}
