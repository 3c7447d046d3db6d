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
    () =>
      parseCapture(text, {
        knownNames,
        reminderContext: {
          now: new Date(clock.now()),
          languageTag: getDeviceLanguageTag(deviceLocale),
          dismissedPhrase,
        },
      }),
    [text, knownNames, dismissedPhrase, clock, deviceLocale],
  );
  const parsedCapture = useMemo(() => parseText(), [parseText]);

  const saveCapture: Capture['saveCapture'] = fields => {
    // Parsed again, so that "in 20 minutes" counts from the save and not from the last keystroke.
    const capture = parseText();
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
