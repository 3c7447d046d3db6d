import type { Scenes } from './Scene';

export const reviewScenes: Scenes = {};
