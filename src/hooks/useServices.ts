import type { PlatformServices } from '../services/PlatformServices';
import { useRuntime } from './useRuntime';

export function useServices(): PlatformServices {
  return useRuntime().services;
}
