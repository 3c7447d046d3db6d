import type { Scenes } from './Scene';

export const accountScenes: Scenes = {};
