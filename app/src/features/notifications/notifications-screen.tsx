import { useLinkTo } from '@react-navigation/native';
import { notificationRoutes as routes, type Notification } from '@tam/core/notifications/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useAccount } from '../../sync/context';
import { usePages } from '../../sync/use-read';
import { IconButton } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { NotificationRow } from './notification-row';

export default function NotificationsScreen(): ReactNode {
  const reading = usePages(routes.listNotifications, {});
  const { outbox } = useAccount();
  const linkTo = useLinkTo();

  const isNew = ({ id, read }: Notification): boolean =>
    !read &&
    !reading.unsent.some(
      (write) =>
        write.route === 'markAllRead' || (write.route === 'markNotification' && write.input.id === id),
    );

  function open(notification: Notification): void {
    if (isNew(notification))
      outbox.add(routes.markNotification, { id: notification.id, read: true }, 'Mark a notification as read');
    linkTo(`/app${notification.link}`);
  }

  const label = 'Mark all as read';
  const markAll = (
    <IconButton
      label={label}
      icon={CheckCheck}
      tone="onBand"
      onPress={() => outbox.add(routes.markAllRead, {}, label)}
    />
  );
  return (
    <Screen title="Notifications" scroll={false} actions={reading.data?.some(isNew) && markAll}>
      <List
        reading={reading}
        keyOf={({ id }) => id}
        row={(item) => (
          <NotificationRow notification={{ ...item, read: !isNew(item) }} onPress={() => open(item)} />
        )}
        empty={
          <Empty
            icon={Bell}
            title="Nothing yet"
            text="New tasks, reminders and decisions will be listed here."
          />
        }
      />
    </Screen>
  );
}
