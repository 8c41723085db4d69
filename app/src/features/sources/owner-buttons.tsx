import { StackActions, useNavigation } from '@react-navigation/native';
import { sourceRoutes } from '@tam/core/sources/contract';
import type { SharedSource } from '@tam/core/sources/entities';
import { canManage } from '@tam/core/sources/rights';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { IconButton } from '../../ui/button';
import { ConfirmButton } from '../../ui/confirm-button';
import { useAction, useSend } from '../../ui/use-write';

const REMOVALS = {
  project: { route: sourceRoutes.deleteProject, list: 'Projects' },
  process: { route: sourceRoutes.deleteProcess, list: 'Processes' },
  meeting: { route: sourceRoutes.deleteMeeting, list: 'Meetings' },
} as const;

/** For a source's header. Only its creator and the admins get it. */
export function EditButton({
  source,
  ownerId,
  onPress,
}: {
  source: SharedSource;
  ownerId: string;
  onPress: () => void;
}): ReactNode {
  const { member } = useMe();
  return (
    canManage(member, ownerId) && (
      <IconButton label={`Edit ${source}`} icon={Pencil} tone="onBand" onPress={onPress} />
    )
  );
}

export function RemoveButton({
  source,
  id,
  name,
}: {
  source: SharedSource;
  id: string;
  name: string;
}): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { route, list } = REMOVALS[source];
  const remove = useAction(async () => {
    await send(route, { id }, `Remove the ${source} “${name}”`);
    navigation.dispatch(StackActions.popTo(list));
  });
  return (
    <ConfirmButton
      label={`Remove ${source}`}
      confirmLabel="Remove"
      question={`Remove “${name}”?`}
      consequence="Its tasks stay with their people, and whatever repeats in it stops. This cannot be undone."
      {...remove}
    />
  );
}
