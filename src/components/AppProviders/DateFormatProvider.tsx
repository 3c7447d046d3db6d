import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { DateFormatContext } from '../../hooks/useDateFormat';
import { useServices } from '../../hooks/useServices';
import { createDateFormat } from '../../i18n/createDateFormat';
import { resolveDeviceLocale } from '../../i18n/createI18n';
import { selectToday } from '../../redux/selectors';

export function DateFormatProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { appState, deviceLocale } = useServices();
  const today = useAppSelector(selectToday);
  // The user changes these settings outside the app, so they are read again on each return to it.
  const formatLocale = useSyncExternalStore(
    appState.subscribe,
    () => resolveDeviceLocale(deviceLocale).formatLocale,
  );
  const uses24HourClock = useSyncExternalStore(
    appState.subscribe,
    deviceLocale.uses24HourClock,
  );

  const dateFormat = useMemo(
    () => createDateFormat({ t, formatLocale, uses24HourClock, today }),
    [t, formatLocale, uses24HourClock, today],
  );

  return <DateFormatContext value={dateFormat}>{children}</DateFormatContext>;
}
