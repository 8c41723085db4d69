import { useNavigation } from '@react-navigation/native';
import { isOpen } from '@tam/core/tasks/moves';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useMe, useNames } from '../../sync/context';
import { Avatar } from '../../ui/avatar';
import { Checkbox } from '../../ui/checkbox';
import { Icon } from '../../ui/icon';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space, TARGET, useColors, useLargeText } from '../../ui/theme';
import { useSavedHere } from '../../ui/use-write';
import { AnswerActions, ReassignAction } from './row-actions';
import { PRIORITY_TONES } from './tags';
import { TaskFacts, type TaskFactsProps } from './task-facts';
import { useCreatorRights } from './use-creator-rights';
import { useMoves } from './use-moves';
import { useSteadyHeight } from './use-steady-height';
import { useNotSent } from './use-task';

const BOX_TONES = { ...PRIORITY_TONES, normal: undefined, low: undefined };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  lead: { width: TARGET, alignItems: 'center' },
  text: { flex: 1, gap: 3, paddingVertical: space.sm, paddingRight: space.sm },
  closed: { textDecorationLine: 'line-through' },
  notSent: { position: 'absolute', right: space.xs, top: space.xs },
});

function NotSentMark({ id }: { id: string }): ReactNode {
  const savedHere = useSavedHere();
  return (
    useNotSent(id) && (
      <View accessible role="img" aria-label={savedHere} style={styles.notSent}>
        <Icon glyph={CloudOff} tone="info" size={16} />
      </View>
    )
  );
}

function Row({ task, ...facts }: TaskFactsProps): ReactNode {
  const { surface, line } = useColors();
  const isLargeText = useLargeText();
  const navigation = useNavigation();
  const nameOf = useNames();
  const { tick, untick } = useMoves(task);
  const { minHeight, onLayout } = useSteadyHeight(task.id);
  const mine = task.assigneeId === useMe().member.id;
  const canReassign = useCreatorRights(task) && task.status === 'declined';
  const done = task.status === 'done';
  const closed = done || task.status === 'cancelled';

  return (
    <View
      onLayout={onLayout}
      style={[styles.row, { minHeight, backgroundColor: surface, borderColor: line }]}
    >
      <View style={styles.lead}>
        {mine && (done || isOpen(task)) ? (
          <Checkbox
            means="done"
            tone={BOX_TONES[task.priority]}
            label={task.title}
            value={done}
            onChange={done ? untick : tick}
          />
        ) : (
          <Avatar name={nameOf(task.assigneeId)} size={28} />
        )}
      </View>
      <NotSentMark id={task.id} />
      <Tap label={null} onPress={() => navigation.navigate('Task', { id: task.id })} style={styles.text}>
        <Text
          tone={closed ? 'muted' : 'plain'}
          numberOfLines={isLargeText ? 4 : 2}
          style={closed && styles.closed}
        >
          {task.title}
        </Text>
        <TaskFacts task={task} {...facts} />
        {task.status === 'declined' && (
          <Text variant="small" tone="muted" numberOfLines={2}>
            “{task.declineReason}”
          </Text>
        )}
      </Tap>
      {mine && task.status === 'pending' && <AnswerActions key={task.id} task={task} />}
      {canReassign && <ReassignAction key={task.id} task={task} />}
    </View>
  );
}

/** One task in any list: its assignee ticks, accepts or declines it in place, and a tap opens it. */
export const TaskRow = memo(
  Row,
  // Each answer, and each replay of a write, makes its own copy of a task.
  ({ task: before, ...was }, { task, ...is }) => shallow(before, task) && shallow(was, is),
);
