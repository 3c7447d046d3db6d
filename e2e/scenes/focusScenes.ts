import type { Scenes } from './Scene';

export const focusScenes: Scenes = {};
