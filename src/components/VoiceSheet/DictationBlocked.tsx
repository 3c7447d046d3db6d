import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';
import { useStyles } from './VoiceSheet.styles';

type Props = { reason: 'denied' | 'unavailable'; onRetry: () => void };

export function DictationBlocked({ reason, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSettings } = useServices().speechRecognizer;

  return (
    <ScrollView
      role="alert"
      alwaysBounceVertical={false}
      style={styles.body}
      contentContainerStyle={styles.blocked}
    >
      {reason === 'unavailable' ? (
        <EmptyState
          icon={MicOff}
          title={t('capture.voice.unavailableTitle')}
          message={t('capture.voice.unavailableMessage')}
        />
      ) : (
        <EmptyState
          icon={MicOff}
          tone="warning"
          title={t('capture.voice.deniedTitle')}
          message={t(
            openSettings
              ? 'capture.voice.deniedMessage'
              : 'capture.voice.deniedBrowserMessage',
          )}
        >
          {openSettings && (
            <Button
              variant="tonal"
              icon={Settings}
              label={t('common.openSettings')}
              onPress={openSettings}
            />
          )}
          <Button
            variant={openSettings ? 'text' : 'tonal'}
            label={t('common.tryAgain')}
            onPress={onRetry}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}
