import { useNavigation } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button';

export function Bell({ unread = 0 }: { unread?: number }): ReactNode {
  const navigation = useNavigation();
  const label = unread > 0 ? `Notifications, ${unread} unread` : 'Notifications';
  return (
    <IconButton
      label={label}
      icon={BellIcon}
      tone="onBand"
      count={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
