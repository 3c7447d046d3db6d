import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { App } from '../App';
import { startAppRuntime } from '../src/runtime/startAppRuntime';
import type { PlatformServices } from '../src/services/PlatformServices';
import './global.css';

export function mountApp(services: PlatformServices): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with id "root"');
  }
  // Without this a browser keeps painting the other tabs, and the Tab key reaches their controls.
  enableScreens();
  // The fonts load while storage is read, so the first screen is laid out once and with its text.
  Promise.allSettled(Array.from(document.fonts, font => font.load()));
  const runtime = startAppRuntime(services);
  const setDocumentLanguage = (language: string) => {
    document.documentElement.lang = language;
  };
  setDocumentLanguage(runtime.i18n.language);
  runtime.i18n.on('languageChanged', setDocumentLanguage);
  createRoot(container).render(<App runtime={runtime} />);
}
