import { hasRole } from '@tam/core/company/roles';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useMe } from '../sync/context';
import type { Glyph } from '../ui/icon';
import { lowestRoleFor, type stackedScreens, type TabName } from './screens';

export interface Tab {
  name: TabName;
  glyph: Glyph;
  /** Screens of the tab that a sidebar has room to offer as well, by their names. */
  shortcuts: (keyof typeof stackedScreens)[];
}

const TABS: Tab[] = [
  { name: 'Today', glyph: SquareCheckBig, shortcuts: [] },
  { name: 'Work', glyph: Briefcase, shortcuts: ['Projects', 'Processes', 'Meetings'] },
  { name: 'Time', glyph: Clock, shortcuts: ['History', 'Leave'] },
  { name: 'Team', glyph: Users, shortcuts: ['Approvals', 'Roster', 'Reports'] },
  { name: 'Me', glyph: User, shortcuts: ['Rewards', 'Admin'] },
];

/** The tabs and shortcuts that the member's role may open. */
export function useTabs(): Tab[] {
  const { member } = useMe();
  const mayOpen = (name: string): boolean => hasRole(member, lowestRoleFor(name));
  return TABS.filter(({ name }) => mayOpen(name)).map((tab) => ({
    ...tab,
    shortcuts: tab.shortcuts.filter(mayOpen),
  }));
}
