import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../ui/text';

/** The gaps within and around seven days. */
const GAPS = 46;

/** The week fills the width. Where large text needs more than that, it scrolls sideways. */
export function RosterFrame({ children }: { children: ReactNode }): ReactNode {
  const [room, setRoom] = useState(0);
  const [dayWidth, setDayWidth] = useState(0);
  return (
    <ScrollView
      horizontal
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <Text
        aria-hidden
        variant="tag"
        numberOfLines={1}
        onLayout={({ nativeEvent }) => setDayWidth(nativeEvent.layout.width + 1)}
        style={{ position: 'absolute', opacity: 0 }}
      >
        Wed 00
      </Text>
      <View role="table" aria-label="Roster" style={{ width: Math.max(room, 7 * dayWidth + GAPS) }}>
        {children}
      </View>
    </ScrollView>
  );
}
