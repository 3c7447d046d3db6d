import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useRuntime } from '../../hooks/useRuntime';
import type { PromptTopic } from '../../notify/NotifierStatusStore';
import { Button } from '../Button/Button';
import { Paragraph } from '../Paragraph/Paragraph';
import { Sheet } from '../Sheet/Sheet';
import { useStyles } from './NotificationHost.styles';
import { NotificationPreview } from './NotificationPreview';

/** Explains a permission before the system's prompt, which can be shown only once. */
export function PermissionSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notifier, services } = useRuntime();
  const promptTopic = useNotifierStatus('promptTopic');
  const topic: PromptTopic = promptTopic ?? 'reminder';
  const closeSheet = () => notifier.status.updateStatus({ promptTopic: null });

  async function requestPermission(): Promise<void> {
    closeSheet();
    if (topic === 'exactAlarms') {
      await services.notificationPermissions.openSettings?.('exactAlarms');
    } else {
      await notifier.requestPermission();
      // On Android, exact alarms are the second step.
      notifier.promptAtFirstNeed(topic);
    }
  }

  return (
    <Sheet
      isVisible={promptTopic !== null}
      title={t(`reminders.permission.${topic}Title`)}
      onClose={closeSheet}
      footer={
        <View style={styles.promptButtons}>
          <Button
            label={t(
              topic === 'exactAlarms'
                ? 'common.openSettings'
                : 'reminders.permission.allow',
            )}
            onPress={requestPermission}
          />
          <Button
            label={t('common.notNow')}
            variant="plain"
            size="small"
            onPress={closeSheet}
          />
        </View>
      }
    >
      <NotificationPreview topic={topic} />
      <Paragraph>{t(`reminders.permission.${topic}Message`)}</Paragraph>
    </Sheet>
  );
}
