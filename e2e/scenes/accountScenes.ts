import type { Scenes } from './Scene';
import { settingsScenes } from './settingsScenes';
import { sharingScenes } from './sharingScenes';
import { signInScenes } from './signInScenes';

export const accountScenes: Scenes = {
  ...signInScenes,
  ...settingsScenes,
  ...sharingScenes,
};
