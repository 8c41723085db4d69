import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountContext } from '../sync/context';
import { IconButton } from './button';
import { Inline, Stack } from './layout';
import { OutboxButton } from './outbox-button';
import { Text } from './text';
import { COLUMN, space, useColors } from './theme';
import { ScreenToastHost } from './toast-host';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** IconButtons for the header, with `tone="onBand"`. */
  actions?: ReactNode;
  /** The main button, which stays in view above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a List, or otherwise scrolls and pads itself. */
  scroll?: boolean;
  /** For tables: uses all the width there is. */
  fullWidth?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: the header band with Back, a column of content, and safe areas. */
export function Screen({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  fullWidth,
  children,
}: ScreenProps): ReactNode {
  const { band, ground, surface, line } = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const hasBack = !isTab && !isFirst;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const column = { width: '100%', maxWidth: fullWidth ? undefined : COLUMN, alignSelf: 'center' } as const;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const foot = { paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1, backgroundColor: ground }}>
      <View style={[sides, { backgroundColor: band, paddingTop: insets.top }]}>
        <Inline gap="none" pad="xs" style={[column, { minHeight: 56 }]}>
          {hasBack && <IconButton label="Back" icon={ArrowLeft} tone="onBand" onPress={navigation.goBack} />}
          <Stack grow gap="none" style={{ paddingHorizontal: space.sm, paddingVertical: space.xs }}>
            <Text role="heading" variant="title" tone="onBand" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" tone="onBandMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {use(AccountContext) && <OutboxButton />}
          {actions}
        </Inline>
      </View>
      <View style={[sides, { flex: 1 }, !footer && foot]}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <Stack gap="lg" pad="md" style={column}>
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <View style={[column, { flex: 1 }]}>{children}</View>
        )}
        <ScreenToastHost bottomInset={footer ? 0 : foot.paddingBottom} />
      </View>
      {footer ? (
        <View style={[sides, foot, { backgroundColor: surface, borderTopWidth: 1, borderColor: line }]}>
          <Stack gap="sm" pad="md" style={[column, { paddingVertical: space.sm }]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
