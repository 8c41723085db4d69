import { reportRoutes } from '@tam/core/reports/contract';
import type { MonthLock } from '@tam/core/reports/entities';
import type { ReactNode } from 'react';
import { Inline } from '../../ui/layout';
import { Section } from '../../ui/section';
import { ExportButton } from './export-button';

const { exportPayrollCsv, exportPayrollWorkbook } = reportRoutes;

export function PayrollExports({ month, locked }: MonthLock): ReactNode {
  return (
    <Section
      padded
      title={locked ? 'Export for payroll' : 'Export a draft'}
      note="The workbook holds both the summary and the days."
    >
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
    </Section>
  );
}
