import { hasRole, type Role } from '@tam/core/company/roles';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, Suspense, use, type ReactNode } from 'react';
import { MeContext } from '../sync/context';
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
      <Suspense
        fallback={
          <Screen title="Opening…">
            <Spinner />
          </Screen>
        }
      >
        {children}
      </Suspense>
    </CatchFailure>
  );
}
