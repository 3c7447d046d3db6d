import type { Scenes } from './Scene';

export const boardScenes: Scenes = {};
