import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { parseCapture, type ParsedCapture } from '../domain/parseCapture';
import { getDeviceLanguageTag } from '../i18n/getDeviceLanguageTag';
import { selectKnownNames } from '../redux/selectors/captureSelectors';
import { createTask, type CreateTaskInput } from '../redux/thunks/createTask';
import { getErrorMessageKey } from '../services/api/getErrorMessageKey';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useCurrentTime } from './useCurrentTime';
import { useNotificationPrompt } from './useNotificationPrompt';
import { useServices } from './useServices';

/** Where a captured task goes; the Inbox by default. A typed #project overrides `projectId`. */
export type CaptureTarget = Pick<
  CreateTaskInput,
  'projectId' | 'scheduledDate'
>;

type Capture = {
  parsedCapture: ParsedCapture;
  /** Why the last save was refused; null again once the text changes. */
  errorMessage: string | null;
  /** Returns whether the task was created. */
  saveCapture: (
    fields: CaptureTarget & Pick<CreateTaskInput, 'source'>,
  ) => boolean;
};

/** Parses typed or dictated `text`, and saves it as a task. */
export function useCapture(text: string, dismissedPhrase: string): Capture {
  const { t } = useTranslation();
  const { clock, deviceLocale, playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const promptForPermission = useNotificationPrompt();
  const knownNames = useAppSelector(selectKnownNames);
  const [refusal, setRefusal] = useState<{ text: string; message: string }>();
  if (refusal && refusal.text !== text) {
    setRefusal(undefined);
  }

  const parseText = useCallback(
    (nowMs: number) =>
      parseCapture(text, {
        knownNames,
        reminderContext: {
          now: new Date(nowMs),
          languageTag: getDeviceLanguageTag(deviceLocale),
          dismissedPhrase,
        },
      }),
    [text, knownNames, dismissedPhrase, deviceLocale],
  );
  // The chip follows the clock, so that it shows the reminder that a save would set.
  const currentTimeMs = useCurrentTime();
  const parsedCapture = useMemo(
    () => parseText(currentTimeMs),
    [parseText, currentTimeMs],
  );

  const saveCapture: Capture['saveCapture'] = fields => {
    // `currentTimeMs` is up to a minute old, and "in 1 minute" counts from the save.
    const capture = parseText(clock.now());
    const result = dispatch(createTask({ ...fields, ...capture }));
    if (!result.ok) {
      const message =
        result.errorCode === 'notesTooLong'
          ? t('capture.textTooLong')
          : t(getErrorMessageKey(result.errorCode));
      setRefusal({ text, message });
      playHaptic('error');
      return false;
    }
    playHaptic('impact');
    AccessibilityInfo.announceForAccessibility(
      t('capture.added', { title: capture.title }),
    );
    if (capture.reminderAt) {
      promptForPermission('reminder');
    }
    return true;
  };

  return { parsedCapture, errorMessage: refusal?.message ?? null, saveCapture };
}
