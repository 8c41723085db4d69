import { useNavigation } from '@react-navigation/native';
import { reasonsInWords } from '@tam/core/check-ins/words';
import { localTime } from '@tam/core/time/zones';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { Row } from '../../ui/row';
import { StatusTag } from './status-tag';
import type { ShownCheckIn } from './use-recent-check-ins';
import { TITLES } from './words';

export function CheckInRow({ checkIn }: { checkIn: ShownCheckIn }): ReactNode {
  const navigation = useNavigation();
  const { id, type, at, reasons, unsent } = checkIn;
  return (
    <Row
      icon={type === 'in' ? LogIn : LogOut}
      title={`${TITLES[type]} ${localTime(at, useMe().company.timezone)}`}
      detail={reasonsInWords(reasons)}
      value={<StatusTag checkIn={checkIn} />}
      onPress={unsent ? undefined : () => navigation.navigate('CheckInRecord', { id })}
    />
  );
}
