import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { omitTypedName } from '../../domain/capture/suggestNames';
import { useCapture, type CaptureTarget } from '../../hooks/useCapture';
import { useKeyboardShortcuts } from '../../hooks/useKeyboardShortcuts';
import { CaptureChips } from '../CaptureChips/CaptureChips';
import { ErrorText } from '../ErrorText/ErrorText';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { hideToast } from '../Toast/showToast';
import { VoiceModal } from '../VoiceSheet/VoiceModal';
import { useStyles } from './CaptureBar.styles';
import { Deferred } from './Deferred';
import { FloatingBar } from './FloatingBar';
import { HighlightedInput } from './HighlightedInput';
import { SuggestionList } from './SuggestionList';
import { useCaptureDraft } from './useCaptureDraft';
import { useInputFocus } from './useInputFocus';
import { useParserWarmUp } from './useParserWarmUp';

export { CAPTURE_BAR_CLEARANCE } from './CaptureBar.styles';

export type CaptureBarHandle = { focus: () => void };

type Props = CaptureTarget & {
  /** Names the stored draft; each list has its own. */
  draftKey: string;
  placeholder: string;
  /** Distance from the bottom of the window while the keyboard is closed. */
  bottomInset: number;
  onSaved?: () => void;
  ref?: Ref<CaptureBarHandle>;
};

/** Floats over the bottom of its parent, which must reach the bottom of the window. */
export function CaptureBar({
  draftKey,
  placeholder,
  bottomInset,
  onSaved,
  ref,
  ...target
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const draft = useCaptureDraft(draftKey);
  const { parsedCapture, errorMessage, saveCapture } = useCapture(
    draft.text,
    draft.dismissedPhrase,
  );
  const { inputRef, requestFocus } = useInputFocus();
  const [isDictating, setIsDictating] = useState(false);
  const isEmpty = draft.text === '';

  useImperativeHandle(ref, () => ({ focus: requestFocus }), [requestFocus]);
  useKeyboardShortcuts({ n: requestFocus });
  useParserWarmUp();

  // In a browser, a pressed button takes the focus.
  const restoreFocus = () => inputRef.current?.focus();

  const saveDraft = () => {
    if (saveCapture({ ...target, source: 'typed' })) {
      draft.setText('');
      onSaved?.();
    }
    restoreFocus();
  };
  const dismissReminder = () => {
    draft.setDismissedPhrase(parsedCapture.reminderPhrase ?? '');
    restoreFocus();
  };
  const acceptSuggestion = (name: string) => {
    draft.acceptSuggestion(name);
    restoreFocus();
  };

  return (
    <FloatingBar bottomInset={bottomInset}>
      {isEmpty && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestFocus}
          style={styles.plus}
        >
          <Icon icon={Plus} color="onSurfaceVariant" />
        </Pressable>
      )}
      <View
        style={[
          styles.content,
          !isEmpty && styles.contentWithText,
          draft.suggestions && styles.contentAboveSuggestions,
        ]}
      >
        <HighlightedInput
          ref={inputRef}
          aria-label={t('capture.inputLabel')}
          placeholder={placeholder}
          value={draft.text}
          tokens={parsedCapture.tokens}
          returnKeyType="done"
          submitBehavior="submit"
          // A toast would cover the bar once it grows.
          onChange={isEmpty ? hideToast : undefined}
          onChangeText={draft.setText}
          onSelectionChange={event =>
            draft.setCaretIndex(event.nativeEvent.selection.end)
          }
          onSubmitEditing={saveDraft}
        />
        {errorMessage ? (
          <View style={styles.error}>
            <ErrorText message={errorMessage} />
          </View>
        ) : null}
        {!isEmpty && (
          <Deferred>
            <CaptureChips
              capture={omitTypedName(parsedCapture, draft.suggestions)}
              onDismissReminder={dismissReminder}
            />
            {draft.suggestions && (
              <SuggestionList
                suggestions={draft.suggestions}
                onSelect={acceptSuggestion}
              />
            )}
          </Deferred>
        )}
      </View>
      <View style={styles.button}>
        {isEmpty ? (
          <IconButton
            variant="primary"
            icon={Mic}
            label={t('capture.voice.title')}
            onPress={() => setIsDictating(true)}
          />
        ) : (
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t('capture.addTask')}
            onPress={saveDraft}
          />
        )}
      </View>
      <VoiceModal
        isOpen={isDictating}
        draftKey={draftKey}
        target={target}
        onClose={() => setIsDictating(false)}
        onSaved={onSaved}
        onEdit={requestFocus}
      />
    </FloatingBar>
  );
}
