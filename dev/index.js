import { NativeModules } from 'react-native';
import { createPhoneServices } from '../src/native/createPhoneServices';
import { registerApp } from '../src/native/registerApp';
import NativeAppConfig from '../src/native/specs/NativeAppConfig';
import { withIdentityFakes } from './services/withIdentityFakes';
import { withNotificationFakes } from './services/withNotificationFakes';

const API_PORT = 8000;

// The API runs on the machine that serves this bundle.
const { scriptURL } = NativeModules.SourceCode.getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${API_PORT}`;
const services = createPhoneServices({
  ...NativeAppConfig.getConfig(),
  apiUrl,
});

registerApp(withNotificationFakes(withIdentityFakes(services)));
