import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../theme';
import { IconButton } from '../IconButton/IconButton';
import { MICROPHONE_SIZE, useStyles } from './VoiceSheet.styles';

const PULSE_DURATION_MS = 900;
const PULSE_SCALE = 0.88;
/** At this scale the rings are hidden behind the button. */
const IDLE_SCALE = 0.5;

type Props = { isListening: boolean; isDisabled: boolean; onPress: () => void };

export function MicrophoneToggle({
  isListening,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const pulseScale = useSharedValue(1);
  const openScale = useDerivedValue(() =>
    withTiming(isListening ? 1 : IDLE_SCALE, { duration: durationsMs.long }),
  );
  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: openScale.get() * pulseScale.get() }],
  }));

  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS };
    pulseScale.set(
      isListening ? withRepeat(withTiming(PULSE_SCALE, timing), -1, true) : 1,
    );
  }, [isListening, pulseScale]);

  return (
    <View style={styles.microphone}>
      <Animated.View style={[styles.ring, styles.outerRing, ringStyle]} />
      <Animated.View style={[styles.ring, ringStyle]} />
      <IconButton
        variant={isListening ? 'primary' : 'tonal'}
        size={MICROPHONE_SIZE}
        icon={Mic}
        label={t(isListening ? 'capture.voice.stop' : 'capture.voice.resume')}
        disabled={isDisabled}
        onPress={onPress}
      />
    </View>
  );
}
