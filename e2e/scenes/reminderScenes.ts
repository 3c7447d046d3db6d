import type { Scenes } from './Scene';

export const reminderScenes: Scenes = {};
