import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePastTimeFormat } from '../../hooks/usePastTimeFormat';
import { useRuntime } from '../../hooks/useRuntime';
import { selectClockOffsetMs } from '../../redux/selectors';

const NEW_TASK_AGE_MS = 3_000;
const JUST_NOW_AGE_MS = 60_000;

type CaptureTime = {
  /** "Just now", then the time, and from the next day the day. */
  label: string;
  /** Whether the row mounted because the task arrived, and not because the list scrolled. */
  isNew: boolean;
};

export function useCaptureTime(createdAt: string): CaptureTime {
  const { t } = useTranslation();
  const {
    store,
    services: { clock },
  } = useRuntime();
  const formatPastTime = usePastTimeFormat();
  const [initialAgeMs] = useState(
    () =>
      clock.now() +
      selectClockOffsetMs(store.getState()) -
      Date.parse(createdAt),
  );
  const [isJustNow, setIsJustNow] = useState(initialAgeMs < JUST_NOW_AGE_MS);

  useEffect(
    () =>
      isJustNow
        ? clock.setTimeout(
            () => setIsJustNow(false),
            JUST_NOW_AGE_MS - initialAgeMs,
          )
        : undefined,
    [isJustNow, initialAgeMs, clock],
  );

  return {
    label: isJustNow ? t('capture.inbox.justNow') : formatPastTime(createdAt),
    isNew: initialAgeMs < NEW_TASK_AGE_MS,
  };
}
