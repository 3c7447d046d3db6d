import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const SCHEDULE_APPEARANCES = {
  reminderDay: {
    icon: Bell,
    tone: 'warning',
    titleKey: 'review.when.reminderDay',
  },
  today: { icon: Sun, tone: 'primary', titleKey: 'common.today' },
  tomorrow: { icon: Sunrise, tone: 'warning', titleKey: 'common.tomorrow' },
  nextWeek: { icon: CalendarRange, tone: 'info', titleKey: 'common.nextWeek' },
  someday: { icon: Archive, tone: 'neutral', titleKey: 'common.someday' },
} as const;
