import type { i18n as I18n } from 'i18next';
import type { Notifier } from '../notify/Notifier';
import type { PlatformServices } from '../services/PlatformServices';
import type { CoreRuntime } from './CoreRuntime';
import type { LinkQueue } from './LinkQueue';

export interface AppRuntime extends CoreRuntime {
  services: PlatformServices;
  i18n: I18n;
  links: LinkQueue;
  notifier: Notifier;
}
