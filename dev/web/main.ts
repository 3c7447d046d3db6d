import { mountApp } from '../../web/mountApp';
import { createWebServices } from '../../web/services/createWebServices';
import { withCaptureFakes } from '../services/withCaptureFakes';

const services = createWebServices(import.meta.env.VITE_API_URL);

mountApp(withCaptureFakes(services));
