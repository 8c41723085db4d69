import { useNavigation } from '@react-navigation/native';
import { reportRoutes } from '@tam/core/reports/contract';
import type { MonthLock } from '@tam/core/reports/entities';
import type { Month } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Inline } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { ExportButton } from './export-button';
import { PeopleTable } from './people-table';

const { exportPayrollCsv, exportPayrollWorkbook, getPayroll } = reportRoutes;

export function PayrollExports({ month, locked }: MonthLock): ReactNode {
  return (
    <Inline wrap>
      <ExportButton grow label="Summary CSV" fetchFile={(api) => api(exportPayrollCsv, { month })} />
      <ExportButton
        grow
        label="Daily CSV"
        fetchFile={(api) => api(exportPayrollCsv, { month, sheet: 'daily' })}
      />
      <ExportButton
        grow
        kind={locked ? 'primary' : 'secondary'}
        label="Excel workbook"
        fetchFile={(api) => api(exportPayrollWorkbook, { month })}
      />
    </Inline>
  );
}

/** The figures that the export will hold. */
export function PayrollTable({ month }: { month: Month }): ReactNode {
  const navigation = useNavigation();
  return (
    <Loaded reading={useRead(getPayroll, { month })}>
      {({ items }) => (
        <PeopleTable
          label="Hours, and days of leave"
          people={items}
          figures={[
            { title: 'Paid', unit: 'hours', of: (row) => row.paidHours },
            { title: 'Worked', unit: 'hours', of: (row) => row.workedHours },
            { title: 'Overtime', unit: 'hours', of: (row) => row.overtimeHours },
            { title: 'Holiday', unit: 'hours', of: (row) => row.holidayHours },
            { title: 'Annual', unit: 'days', of: (row) => row.annualLeaveDays },
            { title: 'Sick', unit: 'days', of: (row) => row.sickLeaveDays },
            { title: 'Unpaid', unit: 'days', of: (row) => row.unpaidLeaveDays },
          ]}
          headline={(row) => `${row.paidHours} h paid`}
          onOpen={(memberId) => navigation.navigate('History', { memberId, month })}
        />
      )}
    </Loaded>
  );
}
