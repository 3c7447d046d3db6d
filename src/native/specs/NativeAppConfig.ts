import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A setting that the build does not define is the empty string. */
export type AppConfig = {
  apiUrl: string;
  /** The origin of the web version, whose links also open the app. */
  webOrigin: string;
  googleWebClientId: string;
  /** iOS only. */
  googleIosClientId: string;
  /** Android only: Sign in with Apple uses its web flow there. */
  appleServiceId: string;
  /** Android only. */
  appleRedirectUri: string;
};

/** Settings from ios/Config/Sunup.xcconfig and android/gradle.properties. */
export interface Spec extends TurboModule {
  getConfig(): AppConfig;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SunupAppConfig');
