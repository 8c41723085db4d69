import type { Task } from '@tam/core/tasks/entities';
import Check from 'lucide-react-native/icons/check';
import Forward from 'lucide-react-native/icons/forward';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../ui/icon';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors, useLargeText, type Tone } from '../../ui/theme';
import { DeclineDialog } from './decline-dialog';
import { ReassignDialog } from './reassign-dialog';
import { useMoves } from './use-moves';

interface ActionProps {
  task: Task;
  label: string;
  icon: Glyph;
  tone: Tone;
  onPress: () => void;
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  stacked: { gap: space.sm, paddingVertical: space.sm },
});

/** Narrow enough for two to stand beside a title on a small phone. */
function RowAction({ task, label, icon, tone, onPress }: ActionProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Wash`];
  return (
    <Tap
      label={`${label} ${task.title}`}
      onPress={onPress}
      style={{
        alignItems: 'center',
        marginRight: 6,
        paddingHorizontal: space.xs,
        borderRadius: RADIUS,
        backgroundColor,
      }}
    >
      <Icon glyph={icon} tone={tone} size={18} />
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tap>
  );
}

export function AnswerActions({ task }: { task: Task }): ReactNode {
  const [declining, setDeclining] = useState(false);
  const isLargeText = useLargeText();
  return (
    <View style={isLargeText ? styles.stacked : styles.sideBySide}>
      <RowAction task={task} label="Accept" icon={Check} tone="good" onPress={useMoves(task).accept} />
      <RowAction task={task} label="Decline" icon={X} tone="muted" onPress={() => setDeclining(true)} />
      {declining && <DeclineDialog task={task} onClose={() => setDeclining(false)} />}
    </View>
  );
}

export function ReassignAction({ task }: { task: Task }): ReactNode {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <RowAction task={task} label="Reassign" icon={Forward} tone="accent" onPress={() => setPicking(true)} />
      {picking && <ReassignDialog task={task} onClose={() => setPicking(false)} />}
    </>
  );
}
