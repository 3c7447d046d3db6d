import type { LucideIcon } from 'lucide-react-native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mail from 'lucide-react-native/icons/mail';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { Task } from '../../services/generated';

export const SOURCE_ICONS: Record<Task['source'], LucideIcon> = {
  typed: Keyboard,
  voice: Mic,
  email: Mail,
  assistant: Sparkles,
};
