import { v5 as deriveId } from 'uuid';
import { buildTaskText } from '../../domain/capture/buildTaskText';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { parseCapture } from '../../domain/parseCapture';
import { getDeviceLanguageTag } from '../../i18n/getDeviceLanguageTag';
import type { QueuedAction } from '../../services/CaptureServices';
import { selectKnownNames } from '../selectors/captureSelectors';
import type { AppThunk } from '../store';
import { createTask } from './createTask';

function splitAtNotesLimit(text: string): string[] {
  const codePoints = Array.from(text.normalize('NFC'));
  const chunks: string[] = [];
  for (let start = 0; start < codePoints.length; start += MAX_NOTES_LENGTH) {
    chunks.push(codePoints.slice(start, start + MAX_NOTES_LENGTH).join(''));
  }
  return chunks;
}

/**
 * Creates the task that Siri or a shortcut asked for; a replay creates nothing. The user is
 * no longer there to correct the text, so text that the capture bar would refuse is still
 * kept: tokens alone become the title, and text over the notes limit becomes several tasks.
 */
export function applyQueuedAction(action: QueuedAction): AppThunk {
  return (dispatch, getState, { services }) => {
    splitAtNotesLimit(action.text).forEach((text, index) => {
      const capture = parseCapture(text, {
        knownNames: selectKnownNames(getState()),
        reminderContext: {
          now: new Date(action.createdAt),
          languageTag: getDeviceLanguageTag(services.deviceLocale),
        },
      });
      const fields = capture.title === '' ? buildTaskText(text, []) : capture;
      const id = index === 0 ? action.id : deriveId(String(index), action.id);
      dispatch(createTask({ ...fields, id, source: 'voice' }));
    });
  };
}
