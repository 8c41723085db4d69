import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, useColors } from '../../ui/theme';
import { ShiftStrip } from '../check-ins/shift-strip';
import { DailyBanners } from '../daily/daily-banners';

/** The shift, streak, plan and report as one block. Its ground shows between them as hairlines. */
export function DayCard(): ReactNode {
  return (
    <View style={{ gap: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: useColors().line }}>
      <ShiftStrip />
      <DailyBanners />
    </View>
  );
}
