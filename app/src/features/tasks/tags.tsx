import type { Priority, Source, Task, TaskStatus } from '@tam/core/tasks/entities';
import { PRIORITY_NAMES, SOURCE_NAMES, STATUS_NAMES } from '@tam/core/tasks/words';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Folder from 'lucide-react-native/icons/folder';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import type { Glyph } from '../../ui/icon';
import { Tag } from '../../ui/tag';
import type { Tone } from '../../ui/theme';
import { useSavedHere } from '../../ui/use-write';
import { useNotSent } from './use-task';

export const SOURCE_ICONS: Record<Source, Glyph> = {
  personal: User,
  project: Folder,
  process: Workflow,
  meeting: Users,
};

export const PRIORITY_TONES: Record<Priority, Tone> = {
  urgent: 'bad',
  high: 'accent',
  normal: 'muted',
  low: 'muted',
};

const STATUS_TONES: Record<TaskStatus, Tone> = {
  pending: 'warn',
  accepted: 'muted',
  in_progress: 'info',
  done: 'good',
  declined: 'bad',
  cancelled: 'muted',
};

export const SourceTag = ({ source }: Pick<Task, 'source'>): ReactNode => (
  <Tag label={SOURCE_NAMES[source]} icon={source === 'personal' ? undefined : SOURCE_ICONS[source]} />
);

export const PriorityTag = ({ priority }: Pick<Task, 'priority'>): ReactNode => (
  <Tag label={PRIORITY_NAMES[priority]} tone={PRIORITY_TONES[priority]} icon={Flag} />
);

export const StatusTag = ({ status }: Pick<Task, 'status'>): ReactNode => (
  <Tag label={STATUS_NAMES[status]} tone={STATUS_TONES[status]} />
);

/** Marks a task or comment whose change has not reached the server. */
export function NotSentTag({ id }: { id: string }): ReactNode {
  const savedHere = useSavedHere();
  return useNotSent(id) && <Tag label={savedHere} icon={CloudOff} />;
}
