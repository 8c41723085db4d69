import { useNavigation } from '@react-navigation/native';
import { reportRoutes } from '@tam/core/reports/contract';
import type { MonthLock } from '@tam/core/reports/entities';
import type { ReactNode } from 'react';
import { useRead } from '../../sync/use-read';
import { Inline } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ExportButton } from './export-button';
import { PeopleTable } from './people-table';

const { exportPayrollCsv, exportPayrollWorkbook, getPayroll } = reportRoutes;

/** The export for everyone, and the figures that it will hold. */
export function Payroll({ month, locked }: MonthLock): ReactNode {
  const navigation = useNavigation();
  const payroll = useRead(getPayroll, { month });
  return (
    <>
      <Section title={locked ? 'Export for payroll' : 'Export a draft'} padded>
        <Text tone="muted">
          Worked, paid, overtime and holiday hours, and leave by type, as a summary and day by day.
        </Text>
        <ExportButton
          kind={locked ? 'primary' : 'secondary'}
          label="Excel workbook"
          fetchFile={(api) => api(exportPayrollWorkbook, { month })}
        />
        <Inline wrap>
          <ExportButton grow label="Summary CSV" fetchFile={(api) => api(exportPayrollCsv, { month })} />
          <ExportButton
            grow
            label="Daily CSV"
            fetchFile={(api) => api(exportPayrollCsv, { month, sheet: 'daily' })}
          />
        </Inline>
      </Section>
      <Loaded reading={payroll}>
        {({ items }) => (
          <PeopleTable
            label="Hours, and days of leave"
            people={items}
            figures={[
              { title: 'Paid', of: (row) => row.paidHours },
              { title: 'Worked', of: (row) => row.workedHours },
              { title: 'Overtime', of: (row) => row.overtimeHours },
              { title: 'Holiday', of: (row) => row.holidayHours },
              { title: 'Annual', of: (row) => row.annualLeaveDays },
              { title: 'Sick', of: (row) => row.sickLeaveDays },
              { title: 'Unpaid', of: (row) => row.unpaidLeaveDays },
            ]}
            headline={(row) => `${row.paidHours} h paid`}
            onOpen={(memberId) => navigation.navigate('History', { memberId, month })}
          />
        )}
      </Loaded>
    </>
  );
}
