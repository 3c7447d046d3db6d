import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Hash from 'lucide-react-native/icons/hash';
import type { CaptureToken } from '../../domain/parseCapture';
import type { Tone } from '../../theme';

export const TOKEN_APPEARANCE: Record<
  CaptureToken['kind'],
  { tone: Tone; icon: LucideIcon }
> = {
  project: { tone: 'primary', icon: Hash },
  tag: { tone: 'info', icon: AtSign },
  reminder: { tone: 'warning', icon: Bell },
};
