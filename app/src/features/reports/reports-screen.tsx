import { useNavigation } from '@react-navigation/native';
import type { Colleague } from '@tam/core/company/entities';
import * as input from '@tam/core/contract/input';
import { reportRoutes } from '@tam/core/reports/contract';
import { monthOf } from '@tam/core/time/dates';
import type { ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useSetParams } from '../../navigation/use-set-params';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/fields/choice-field';
import { PersonField } from '../../ui/fields/person-field';
import { Inline, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { MonthStepper } from '../../ui/stepper';
import { AttendanceReport } from './attendance-report';
import { ExportButton } from './export-button';
import { TaskReport } from './task-report';

const REPORTS = [
  {
    value: 'attendance',
    label: 'Attendance',
    View: AttendanceReport,
    csv: reportRoutes.exportAttendanceReport,
  },
  { value: 'tasks', label: 'Tasks', View: TaskReport, csv: reportRoutes.exportTaskReport },
] as const;

export default function ReportsScreen(): ReactNode {
  const navigation = useNavigation();
  const me = useMe().member;
  const params = useParams();
  const thisMonth = monthOf(useDate());
  const query = { month: input.month.safeParse(params.month).data ?? thisMonth, memberId: params.memberId };
  const report = REPORTS.find(({ value }) => value === params.report) ?? REPORTS[0];
  const show = useSetParams();
  const isSeen = ({ id, managerId }: Colleague): boolean =>
    me.role === 'admin' || id === me.id || managerId === me.id;

  return (
    <Screen
      title="Reports"
      footer={
        <Inline wrap>
          {me.role === 'admin' && (
            <Button
              grow
              label="Payroll"
              onPress={() =>
                navigation.navigate('CloseMonth', query.month < thisMonth ? { month: query.month } : {})
              }
            />
          )}
          <ExportButton grow kind="primary" label="Export CSV" fetchFile={(api) => api(report.csv, query)} />
        </Inline>
      }
    >
      <Stack gap="none">
        <MonthStepper month={query.month} last={thisMonth} onChange={(month) => show({ month })} />
        <Inline wrap align="flex-end">
          <Stack grow style={{ minWidth: 140 }}>
            <PersonField
              label="Team member"
              among={isSeen}
              value={query.memberId}
              onChange={(memberId) => show({ memberId })}
              none={{ label: 'Everyone', onPick: () => show({ memberId: undefined }) }}
            />
          </Stack>
          <Choices options={REPORTS} value={report.value} onChange={(value) => show({ report: value })} />
        </Inline>
      </Stack>
      <report.View query={query} />
    </Screen>
  );
}
