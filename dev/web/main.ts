import { mountApp } from '../../web/mountApp';
import { createWebServices } from '../../web/services/createWebServices';
import { withCaptureFakes } from '../services/withCaptureFakes';
import { withIdentityFakes } from '../services/withIdentityFakes';
import { withNotificationFakes } from '../services/withNotificationFakes';

const services = createWebServices(import.meta.env.VITE_API_URL);

mountApp(withNotificationFakes(withIdentityFakes(withCaptureFakes(services))));
