import { auditKind, type AuditKind, type AuditRecord, type Change } from '@tam/core/company/audit';
import { companyRoutes } from '@tam/core/company/contract';
import { momentInWords } from '@tam/core/time/words';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe, useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { usePages } from '../../sync/use-read';
import { Empty } from '../../ui/empty';
import { FieldRow } from '../../ui/fields/field-row';
import { PersonField } from '../../ui/fields/person-field';
import { SelectField } from '../../ui/fields/select-field';
import { List } from '../../ui/list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

const KIND_NAMES: Record<AuditKind, string> = {
  member: 'Members',
  rule: 'Settings',
  schedule: 'Schedule',
  correction: 'Corrections',
  'check-in': 'Check-ins',
  leave: 'Leave',
  discipline: 'Discipline',
  lock: 'Month locks',
};
const KINDS = [
  { value: undefined, label: 'Everything' },
  ...auditKind.options.map((kind) => ({ value: kind, label: KIND_NAMES[kind] })),
];

const changeInWords = ({ label, from, to }: Change): string =>
  `${label}: ${from === null ? '' : `${from} → `}${to ?? 'none'}`;

function RecordRow({ summary, actorId, memberId, at, changes, reason }: AuditRecord): ReactNode {
  const nameOf = useNames();
  const when = momentInWords(at, useMe().company.timezone, useDate());
  const concerned = memberId && nameOf(memberId);
  const isAddition = changes.every(({ from }) => from === null);
  // The summary of an addition already includes the name.
  const listedChanges = changes.filter(({ label }) => !isAddition || label !== 'Name');
  const lines = [
    ...(concerned && !summary.includes(concerned) ? [`For ${concerned}`] : []),
    ...(listedChanges.length > 0 ? [listedChanges.map(changeInWords).join(isAddition ? ' · ' : '\n')] : []),
    ...(reason ? [`“${reason}”`] : []),
  ];
  const detail = (
    <>
      {lines.length > 0 && <Text variant="small">{lines.join('\n')}</Text>}
      <Text variant="small" tone="muted">
        {nameOf(actorId)} · {when}
      </Text>
    </>
  );
  return <Row title={summary} detail={detail} />;
}

export default function AuditLogScreen(): ReactNode {
  const [memberId, setMemberId] = useState(useParams().memberId);
  const [kind, setKind] = useState<AuditKind>();
  const reading = usePages(companyRoutes.listAuditRecords, { kind, memberId });
  const filters = (
    <FieldRow>
      <SelectField label="Show" options={KINDS} value={kind} onChange={setKind} />
      <PersonField
        label="About"
        among={() => true}
        none={{ label: 'Everyone', onPick: () => setMemberId(undefined) }}
        value={memberId}
        onChange={setMemberId}
      />
    </FieldRow>
  );
  return (
    <Screen title="Audit log" scroll={false}>
      <List
        reading={reading}
        keyOf={({ seq }) => String(seq)}
        row={(record) => <RecordRow {...record} />}
        header={filters}
        empty={
          <Empty
            icon={ScrollText}
            title="Nothing recorded"
            text="Changes to roles, rules, schedules, records and locks appear here."
          />
        }
      />
    </Screen>
  );
}
