import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Empty } from '../../ui/empty';
import { Icon, type Glyph } from '../../ui/icon';
import { Tap } from '../../ui/tap';
import { RADIUS, space, useColors } from '../../ui/theme';
import { QuickAdd } from './quick-add';
import type { TaskPreset } from './use-new-task';

export const ADD_BUTTON_SIZE = 52;

const FLOATING = {
  position: 'absolute',
  right: space.md,
  bottom: space.md,
  width: ADD_BUTTON_SIZE,
  height: ADD_BUTTON_SIZE,
  alignItems: 'center',
  borderRadius: RADIUS,
} as const;

/** Floats over a list of tasks, where the thumb rests, and opens quick add. */
export function AddTaskButton({ preset }: { preset?: TaskPreset }): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Tap
        label="Add task"
        onPress={() => setAdding(true)}
        style={[FLOATING, { backgroundColor: useColors().fill }]}
      >
        <Icon glyph={Plus} tone="onFill" size={28} />
      </Tap>
      {adding && <QuickAdd preset={preset} onClose={() => setAdding(false)} />}
    </>
  );
}

/** An empty list of tasks, which offers to add the first. */
export function NoTasks({
  preset,
  ...words
}: {
  icon: Glyph;
  title: string;
  text: string;
  preset?: TaskPreset;
}): ReactNode {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Empty {...words} action={{ label: 'Add a task', kind: 'secondary', onPress: () => setAdding(true) }} />
      {adding && <QuickAdd preset={preset} onClose={() => setAdding(false)} />}
    </>
  );
}
