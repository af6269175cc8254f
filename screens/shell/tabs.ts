import CalendarIcon from 'lucide-react-native/icons/calendar';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import type { Icon } from '@/components/design-system/Glyph';
import type { TextKey } from '@/constants/translations';

export type Tab = { route: string; path: string; label: TextKey; icon: Icon };

export const TABS: Tab[] = [
  { route: 'index', path: '/', label: 'common.tabs.home', icon: LayoutDashboard },
  { route: 'chats', path: '/chats', label: 'common.tabs.chats', icon: MessageCircle },
  { route: 'contacts', path: '/contacts', label: 'common.tabs.contacts', icon: Users },
  { route: 'calendar', path: '/calendar', label: 'common.tabs.calendar', icon: CalendarIcon },
  { route: 'admin', path: '/admin', label: 'common.tabs.admin', icon: Shield },
  { route: 'more', path: '/more', label: 'common.tabs.more', icon: Menu },
];
