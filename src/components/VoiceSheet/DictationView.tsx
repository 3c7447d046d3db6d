import Check from 'lucide-react-native/icons/check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Chip } from '../Chip/Chip';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { MicrophoneToggle } from './MicrophoneToggle';
import { Transcript } from './Transcript';
import type { Dictation } from './useDictation';
import { useStyles } from './VoiceSheet.styles';

const STATUS_APPEARANCE = {
  starting: { tone: 'neutral', icon: Mic },
  listening: { tone: 'primary', icon: Mic },
  finished: { tone: 'primary', icon: Check },
  noSpeech: { tone: 'warning', icon: MicOff },
  interrupted: { tone: 'warning', icon: Pause },
} as const;

type Props = Omit<Dictation, 'status'> & {
  status: keyof typeof STATUS_APPEARANCE;
  onEdit: () => void;
  /** Shown below the transcript. */
  children: ReactNode;
};

export function DictationView({
  status,
  transcript,
  stopListening,
  resumeListening,
  onEdit,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusLabel = t(`capture.voice.status.${status}`);
  const isListening = status === 'listening';
  const hasEnded = !isListening && status !== 'starting';
  // An announcement while the microphone is open would end up in the transcript.
  useAnnouncement(hasEnded ? statusLabel : null);

  return (
    <>
      <View style={styles.header}>
        <View role="status" style={styles.status}>
          <Chip {...STATUS_APPEARANCE[status]} label={statusLabel} />
        </View>
        <IconButton
          icon={Keyboard}
          label={t('capture.voice.edit')}
          onPress={onEdit}
        />
      </View>
      <Transcript
        text={transcript}
        placeholder={t(
          hasEnded ? 'capture.voice.retryPrompt' : 'capture.voice.prompt',
        )}
        isPartial={isListening}
      >
        {children}
      </Transcript>
      <MicrophoneToggle
        isListening={isListening}
        isDisabled={status === 'starting'}
        onPress={isListening ? stopListening : resumeListening}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('capture.voice.onDevice')}
      </Text>
    </>
  );
}
