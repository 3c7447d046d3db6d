import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { showToast } from '../../components/Toast/showToast';
import { useRuntime } from '../../hooks/useRuntime';
import { TEST_REMINDER_DELAY_SEC } from '../../notify/planNotifications';

export function TestReminderButton({
  isDisabled,
}: {
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { notifier, services } = useRuntime();
  const [isPending, setPending] = useState(false);

  useEffect(
    () =>
      isPending
        ? services.clock.setTimeout(
            () => setPending(false),
            TEST_REMINDER_DELAY_SEC * 1000,
          )
        : undefined,
    [isPending, services],
  );

  async function sendTestReminder(): Promise<void> {
    setPending(true);
    try {
      await notifier.scheduleTestReminder();
    } catch (error) {
      services.logError('Scheduling the test reminder failed', error);
      showToast({ message: t('reminders.check.testFailed'), isError: true });
      setPending(false);
    }
  }

  return (
    <Button
      label={t(
        isPending ? 'reminders.check.testPending' : 'reminders.check.sendTest',
      )}
      variant="tonal"
      icon={BellRing}
      disabled={isDisabled}
      isLoading={isPending}
      onPress={sendTestReminder}
    />
  );
}
