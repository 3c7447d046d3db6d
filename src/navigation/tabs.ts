import Columns3 from 'lucide-react-native/icons/columns-3';
import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';

export const TABS = [
  { name: 'Inbox', labelKey: 'common.inbox', icon: Inbox },
  { name: 'Today', labelKey: 'common.today', icon: Sun },
  { name: 'Board', labelKey: 'common.board', icon: Columns3 },
  { name: 'Focus', labelKey: 'common.focus', icon: Timer },
  { name: 'Projects', labelKey: 'common.projects', icon: Folder },
] as const;
