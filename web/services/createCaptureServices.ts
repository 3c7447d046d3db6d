import type { CaptureServices } from '../../src/services/CaptureServices';
import {
  createSpeechRecognizer,
  type RecognitionClass,
} from './createSpeechRecognizer';

declare global {
  interface Window {
    SpeechRecognition?: RecognitionClass;
  }
}

export function createCaptureServices(): CaptureServices {
  return {
    speechRecognizer: createSpeechRecognizer(window.SpeechRecognition),
    widget: null,
    actionQueue: null,
  };
}
