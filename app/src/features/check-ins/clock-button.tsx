import { useNavigation } from '@react-navigation/native';
import type { ClockState } from '@tam/core/check-ins/clock';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Button, type ButtonProps } from '../../ui/button';

export function ClockButton({
  clock,
  ...look
}: { clock: ClockState } & Pick<ButtonProps, 'kind' | 'large'>): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      label={`Clock ${clock.next}`}
      disabled={useMe().workplaces.length === 0}
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}
