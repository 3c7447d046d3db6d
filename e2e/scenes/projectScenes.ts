import type { Scenes } from './Scene';

export const projectScenes: Scenes = {};
