import type { CaptureServices } from '../../src/services/CaptureServices';
import { createCannedSpeechRecognizer } from './createCannedSpeechRecognizer';

export function withCaptureFakes<Services extends CaptureServices>(
  services: Services,
): Services {
  return { ...services, speechRecognizer: createCannedSpeechRecognizer() };
}
