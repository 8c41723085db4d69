import { useNavigation, useRoute } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../sync/context';
import { isPending } from '../sync/outbox-entries';
import { IconButton } from './button';

/** Stands in every header while writes cannot be sent or were refused, and leads to them. */
export function OutboxButton(): ReactNode {
  const { entries, outbox } = useAccount();
  const navigation = useNavigation();
  const stalled = useStore(outbox.stalled);
  const waiting = useStore(entries.list, (all) => (stalled ? all.filter(isPending).length : 0));
  const refused = useStore(entries.list, (all) => all.filter(({ state }) => state === 'refused').length);
  if (useRoute().name === 'Outbox' || waiting + refused === 0) return null;
  return (
    <IconButton
      label={`Outbox, ${waiting + refused} not sent`}
      icon={refused > 0 ? CloudAlert : CloudOff}
      tone="onBand"
      count={waiting + refused}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
