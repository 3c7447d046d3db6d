import { useState } from 'react';
import {
  completeToken,
  suggestNames,
  type NameSuggestions,
} from '../../domain/capture/suggestNames';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDraft } from '../../hooks/useDraft';
import { selectKnownNames } from '../../redux/selectors/captureSelectors';

type CaptureDraft = {
  text: string;
  dismissedPhrase: string;
  suggestions: NameSuggestions | null;
  setText: (text: string) => void;
  setDismissedPhrase: (phrase: string) => void;
  setCaretIndex: (index: number) => void;
  acceptSuggestion: (name: string) => void;
};

/** The editing state of a capture bar. The text and a dismissed reminder survive a restart. */
export function useCaptureDraft(draftKey: string): CaptureDraft {
  const knownNames = useAppSelector(selectKnownNames);
  const [text, storeText] = useDraft(draftKey);
  const [dismissedPhrase, setDismissedPhrase] = useDraft(
    `${draftKey}:dismissedPhrase`,
  );
  // Null at the end of the text, so that typing there renders once for each keystroke.
  const [caretIndex, setCaretIndex] = useState<number | null>(null);
  const suggestions = suggestNames(
    text,
    Math.min(caretIndex ?? text.length, text.length),
    knownNames,
  );

  const setText = (newText: string) => {
    storeText(newText);
    if (newText === '' && dismissedPhrase !== '') {
      setDismissedPhrase('');
    }
  };

  const acceptSuggestion = (name: string) => {
    if (suggestions) {
      storeText(completeToken(text, suggestions.range, name));
      // Setting the text moves the caret without a selection event.
      setCaretIndex(null);
    }
  };

  return {
    text,
    dismissedPhrase,
    suggestions,
    setText,
    setDismissedPhrase,
    setCaretIndex: index => setCaretIndex(index < text.length ? index : null),
    acceptSuggestion,
  };
}
