import { useNavigation } from '@react-navigation/native';
import { companyRoutes } from '@tam/core/company/contract';
import { firstDayOf } from '@tam/core/schedule/employment';
import { daysBetween } from '@tam/core/time/dates';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDraft } from '../../sync/use-draft';
import { useDate } from '../../sync/use-now';
import { Button } from '../../ui/button';
import { SwitchField } from '../../ui/fields/switch-field';
import { FormDialog } from '../../ui/form';
import { Progress } from '../../ui/progress';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useForm } from '../../ui/use-form';
import { useSend } from '../../ui/use-write';

/** An admin who has been tracked for longer than this has made up their mind. */
const ASK_FOR_DAYS = 7;

function TrackingDialog({ onAnswered, onClose }: { onAnswered: () => void; onClose: () => void }): ReactNode {
  const { id, clocksIn, plansDaily } = useMe().member;
  const send = useSend();
  const { updateMember } = companyRoutes;
  const form = useForm(updateMember.body, { clocksIn, plansDaily }, async (duties) => {
    await send(updateMember, { id, ...duties }, 'Change your own duties');
    onAnswered();
    onClose();
  });
  return (
    <FormDialog title="Track yourself too?" form={form} submitLabel="Save" onClose={onClose}>
      <Text tone="muted">While these are on, you get absences and penalties like everyone else.</Text>
      <SwitchField label="I clock in" {...form.field('clocksIn')} />
      <SwitchField label="I plan and report daily" {...form.field('plansDaily')} />
    </FormDialog>
  );
}

/** A new admin's remaining steps. It is gone once they are done or hidden, and others never see it. */
export function SetupChecklist(): ReactNode {
  const { navigate } = useNavigation();
  const { member, colleagues, workplaces, schedule } = useMe();
  const [progress, setProgress] = useDraft<'answered' | 'hidden'>('setup');
  const [asking, setAsking] = useState(false);
  const isSettledIn = daysBetween(firstDayOf(schedule), useDate()) > ASK_FOR_DAYS;

  const steps = [
    {
      icon: MapPin,
      title: 'Add your workplace',
      done: workplaces.length > 0,
      onPress: () => navigate('Workplace', { id: 'new' }),
    },
    {
      icon: Clock,
      title: 'Set the working hours',
      done: schedule.shifts.length > 0,
      onPress: () => navigate('Shift', { id: 'new' }),
    },
    {
      icon: UserPlus,
      title: 'Invite your team',
      done: colleagues.length > 1,
      onPress: () => navigate('Invite'),
    },
    {
      icon: UserCheck,
      title: 'Choose whether to track yourself',
      done: progress === 'answered' || schedule.duties.length > 0 || isSettledIn,
      onPress: () => setAsking(true),
    },
  ];
  const left = steps.filter((step) => !step.done);
  if (member.role !== 'admin' || progress === 'hidden' || left.length === 0) return null;

  function hideChecklist(): void {
    setProgress('hidden');
    toast('Set-up steps hidden.', {
      action: { label: 'Undo', onPress: () => setProgress(progress) },
    });
  }

  const done = steps.length - left.length;
  return (
    <Section
      title={`Set up · ${done} of ${steps.length} done`}
      action={
        <Button kind="quiet" label="Hide" spokenLabel="Hide the set-up steps" onPress={hideChecklist} />
      }
    >
      <Progress label="Set-up" done={done} total={steps.length} />
      {left.map(({ icon, title, onPress }) => (
        <Row key={title} icon={icon} title={title} onPress={onPress} />
      ))}
      {asking && (
        <TrackingDialog onAnswered={() => setProgress('answered')} onClose={() => setAsking(false)} />
      )}
    </Section>
  );
}
