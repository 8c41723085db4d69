import type { Notification } from '@tam/core/notifications/contract';
import type { NotificationKind } from '@tam/core/notifications/kinds';
import { momentInWords } from '@tam/core/time/words';
import Award from 'lucide-react-native/icons/award';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useDate } from '../../sync/use-now';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { RADIUS, useColors, type Tone } from '../../ui/theme';

const LOOKS: Record<NotificationKind, [Glyph, Tone]> = {
  'plan-reminder': [ClipboardList, 'warn'],
  'report-reminder': [ClipboardList, 'warn'],
  'plan-change-held': [ClipboardList, 'warn'],
  'late-sync-decided': [ClipboardList, 'info'],
  'task-assigned': [SquareCheckBig, 'info'],
  'task-due': [SquareCheckBig, 'warn'],
  'task-declined': [SquareCheckBig, 'bad'],
  'task-changed': [SquareCheckBig, 'info'],
  'task-comment': [MessageSquare, 'info'],
  'dispute-decided': [MessageSquare, 'info'],
  'leave-decided': [TreePalm, 'info'],
  'leave-changed': [TreePalm, 'info'],
  'shift-started': [Clock, 'warn'],
  'clock-out-reminder': [Clock, 'warn'],
  'check-in-decided': [Clock, 'info'],
  'correction-decided': [Clock, 'info'],
  'schedule-changed': [CalendarClock, 'info'],
  'approval-needed': [Inbox, 'warn'],
  encouragement: [Award, 'good'],
  reward: [Award, 'good'],
  'penalty-voided': [Award, 'good'],
  penalty: [TriangleAlert, 'bad'],
  'member-joined': [UserPlus, 'info'],
};

export function NotificationRow({
  notification: { kind, title, body, read, at },
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();
  const when = momentInWords(at, useMe().company.timezone, useDate());
  // A server that is newer than this app may send a kind that it does not know.
  const [glyph, unreadTone] = LOOKS[kind] ?? [Inbox, 'info'];
  const tone = read ? 'muted' : unreadTone;
  return (
    <Tap
      label={null}
      onPress={onPress}
      style={{ backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.line }}
    >
      <Inline gap="md" pad="md" align="flex-start">
        <Stack pad="sm" style={{ borderRadius: RADIUS, backgroundColor: colors[`${tone}Wash`] }}>
          <Icon glyph={glyph} tone={tone} size={18} />
        </Stack>
        <Stack grow style={{ gap: 2 }}>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          {body ? (
            <Text variant="small" tone="muted">
              {body}
            </Text>
          ) : null}
          <Inline justify="space-between">
            <Text variant="tag" tone="muted">
              {when}
            </Text>
            {!read && (
              <Text variant="tag" tone="accent">
                New
              </Text>
            )}
          </Inline>
        </Stack>
      </Inline>
    </Tap>
  );
}
