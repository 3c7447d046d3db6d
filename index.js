import { createPhoneServices } from './src/native/createPhoneServices';
import { registerApp } from './src/native/registerApp';
import NativeAppConfig from './src/native/specs/NativeAppConfig';

registerApp(createPhoneServices(NativeAppConfig.getConfig()));
