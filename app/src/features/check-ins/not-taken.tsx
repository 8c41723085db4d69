import { useNavigation } from '@react-navigation/native';
import { BROWSER_OFF, NO_WORKPLACE } from '@tam/core/check-ins/words';
import type { ReactNode } from 'react';
import { useMe, useServices } from '../../sync/context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Whether the company takes a check-in from this device. */
export function useCheckInsTaken(): boolean {
  const { company, workplaces } = useMe();
  const turnedOff = useServices().device.kind === 'browser' && company.browserCheckIns === 'off';
  return workplaces.length > 0 && !turnedOff;
}

/** Says why it does not. */
export function NotTakenNotice(): ReactNode {
  const { member, workplaces } = useMe();
  const navigation = useNavigation();
  if (workplaces.length > 0) return <Notice text={BROWSER_OFF} />;
  if (member.role !== 'admin') return <Notice text={NO_WORKPLACE} />;
  return (
    <Notice text="Nobody can clock in until the company has a workplace.">
      <Button
        kind="primary"
        label="Add a workplace"
        onPress={() => navigation.navigate('Workplace', { id: 'new' })}
      />
    </Notice>
  );
}
