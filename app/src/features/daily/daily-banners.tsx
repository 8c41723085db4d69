import { useNavigation } from '@react-navigation/native';
import { dateToPlan } from '@tam/core/daily/plan-rules';
import { spellDate } from '@tam/core/time/dates';
import { counted } from '@tam/core/time/words';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactNode } from 'react';
import { useMe } from '../../sync/context';
import { useNow } from '../../sync/use-now';
import { Icon, type Glyph } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Tap } from '../../ui/tap';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { useSavedHere } from '../../ui/use-write';
import { Celebration } from '../rewards/celebration';
import { stateOf, type State } from './states';
import { useRoutine } from './use-routine';

interface BannerProps extends State {
  title: string;
  icon: Glyph;
  screen: 'Rewards' | 'Plan' | 'Report';
}

/** The unsent status is long and temporary, so it wraps inside its banner instead of adding a row of banners. */
const UNSENT_LAYOUT = { flexBasis: 108, flexGrow: 4 };

const Banner = memo(function Banner({ title, icon, screen, text, tone }: BannerProps): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const needsAction = screen !== 'Rewards' && (tone === 'accent' || tone === 'bad');
  return (
    <Tap
      label={`${title}: ${text}`}
      onPress={() => navigation.navigate(screen)}
      style={{
        flexGrow: 1,
        maxWidth: '100%',
        ...(tone === 'info' && UNSENT_LAYOUT),
        gap: 2,
        paddingLeft: space.md,
        paddingRight: space.xs,
        paddingVertical: space.sm,
        backgroundColor: needsAction ? colors[`${tone}Wash`] : colors.surface,
      }}
    >
      <Inline gap="xs">
        <Icon glyph={icon} tone={tone} size={14} />
        <Text
          variant="label"
          tone={needsAction ? tone : 'muted'}
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
        >
          {title}
        </Text>
      </Inline>
      <Text variant="small" tone={tone === 'muted' ? 'plain' : tone} style={{ fontWeight: '600' }}>
        {text}
      </Text>
    </Tap>
  );
});

/** Today's row of the streak, the plan and the report. Once a day is over, the plan is the next one's. */
export function DailyBanners(): ReactNode {
  const savedHere = useSavedHere();
  const current = useRoutine().data;
  const toPlan = useRoutine(dateToPlan(useMe().schedule, useNow())).data;
  if (!current || !toPlan || !(current.day.plansDaily || toPlan.day.plansDaily)) return null;

  const { streak, newBadge } = current.today;
  const planTitle =
    toPlan.day.date === current.day.date ? 'Plan' : `Plan ${spellDate(toPlan.day.date, 'ddd')}`;
  return (
    <Inline wrap align="stretch" style={{ gap: 1 }}>
      <Banner
        title="Streak"
        icon={Flame}
        screen="Rewards"
        text={counted(streak, 'day')}
        tone={streak > 0 ? 'accent' : 'muted'}
      />
      <Banner title={planTitle} icon={ClipboardList} screen="Plan" {...stateOf(toPlan, 'plan', savedHere)} />
      <Banner
        title="Report"
        icon={ClipboardCheck}
        screen="Report"
        {...stateOf(current, 'report', savedHere)}
      />
      {newBadge && <Celebration badge={newBadge} />}
    </Inline>
  );
}
