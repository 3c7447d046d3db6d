import { mountApp } from './mountApp';
import { createWebServices } from './services/createWebServices';

mountApp(createWebServices(import.meta.env.VITE_API_URL));
