import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';

interface Props {
  label: string;
  done: number;
  total: number;
  thin?: boolean;
}

export function Progress({ label, done, total, thin }: Props): ReactNode {
  const { pressed, fill, good } = useColors();
  const share = total > 0 ? Math.min(1, done / total) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{ height: thin ? 3 : 6, backgroundColor: pressed }}
    >
      <View style={{ flex: 1, width: `${share * 100}%`, backgroundColor: share === 1 ? good : fill }} />
    </View>
  );
}
