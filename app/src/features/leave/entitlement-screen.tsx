import { useNavigation } from '@react-navigation/native';
import { leaveRoutes } from '@tam/core/leave/contract';
import type { LeaveEntitlement } from '@tam/core/leave/entities';
import { yearOf } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useNames } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { useRead } from '../../sync/use-read';
import { Button } from '../../ui/button';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useAction, useSend } from '../../ui/use-write';
import { Balance } from './balance';
import { AdjustmentDialog, AllowanceDialog } from './entitlement-dialogs';

function ProRata({ memberId, name, year, ownAllowance, proRata }: LeaveEntitlement): ReactNode {
  const send = useSend();
  const accept = useAction(() =>
    send(
      leaveRoutes.setLeaveAllowance,
      { id: memberId, year, days: proRata, thatYearOnly: true },
      `Give ${name} a pro-rata allowance`,
    ),
  );
  if (proRata === null || ownAllowance !== null) return null;
  return (
    <Notice
      text={`Their start and end dates cover only part of ${year}. Pro rata, that is ${counted(proRata, 'day')}. If they worked here before the app, correct their first day instead.`}
    >
      <Button kind="primary" label={`Use ${counted(proRata, 'day')} for ${year}`} {...accept} />
    </Notice>
  );
}

function Changes({ entitlement }: { entitlement: LeaveEntitlement }): ReactNode {
  const navigation = useNavigation();
  const { memberId, year, allowance, ownAllowance } = entitlement;
  const isOver = year < yearOf(useDate());
  const [dialog, setDialog] = useState<'allowance' | 'adjustment'>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      {!isOver && <ProRata {...entitlement} />}
      <Section
        note={isOver ? `${year} is over, so its allowance stays. It can still be adjusted.` : undefined}
      >
        <Row
          title="Allowance"
          detail={ownAllowance === null ? "The company's" : 'Their own'}
          value={counted(allowance, 'day')}
          onPress={isOver ? undefined : () => setDialog('allowance')}
        />
        <Row title="Add or take away days" onPress={() => setDialog('adjustment')} />
        <Row title="Requests" onPress={() => navigation.navigate('Leave', { memberId })} />
      </Section>
      {dialog === 'allowance' && <AllowanceDialog entitlement={entitlement} onClose={close} />}
      {dialog === 'adjustment' && <AdjustmentDialog entitlement={entitlement} onClose={close} />}
    </>
  );
}

export default function EntitlementScreen(): ReactNode {
  const params = useParams<'Entitlement'>();
  const today = useDate();
  const [year, setYear] = useState(Number(params.year) || yearOf(today));
  const reading = useRead(leaveRoutes.listLeaveEntitlements, { memberId: params.id, year });
  return (
    <Screen title="Leave allowance" subtitle={useNames()(params.id)}>
      <Balance memberId={params.id} year={year} onYear={setYear} />
      <Loaded reading={reading}>
        {({ items: [entitlement] }) => entitlement && <Changes entitlement={entitlement} />}
      </Loaded>
    </Screen>
  );
}
