import { useFocusEffect } from '@react-navigation/native';
import { hasRole, type Role } from '@tam/core/company/roles';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, Suspense, use, useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { MeContext, useServices } from '../sync/context';
import { Empty } from '../ui/empty';
import { NotAllowed, Spinner } from '../ui/loaded';
import { Screen } from '../ui/screen';

class CatchFailure extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Something went wrong">
        <Empty
          icon={CircleAlert}
          title="This screen could not open"
          text="Nothing you saved is lost. Check your connection, then open the app again."
        />
      </Screen>
    );
  }
}

function HoldFocus({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const screen = useRef<View>(null);
  useFocusEffect(useCallback(() => device.holdFocus?.(screen.current), [device]));
  return (
    <View ref={screen} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

/** Stands around every screen: keeps out lower roles, waits for its code, and contains its failures. */
export function ScreenGuard({ role, children }: { role?: Role; children: ReactNode }): ReactNode {
  const me = use(MeContext);
  if (role && me && !hasRole(me.member, role))
    return (
      <Screen title={role === 'admin' ? 'For admins' : 'For managers'}>
        <NotAllowed />
      </Screen>
    );
  return (
    <CatchFailure>
      <HoldFocus>
        <Suspense
          fallback={
            <Screen title="Opening…">
              <Spinner />
            </Screen>
          }
        >
          {children}
        </Suspense>
      </HoldFocus>
    </CatchFailure>
  );
}
