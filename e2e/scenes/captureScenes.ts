import type { Scenes } from './Scene';

export const captureScenes: Scenes = {};
