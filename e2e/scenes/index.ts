import { boardScenes } from './boardScenes';
import { captureScenes } from './captureScenes';
import { focusScenes } from './focusScenes';
import { navigationScenes } from './navigationScenes';
import { projectScenes } from './projectScenes';
import { reminderScenes } from './reminderScenes';
import { reviewScenes } from './reviewScenes';
import type { Scenes } from './Scene';
import { settingsScenes } from './settingsScenes';
import { sharingScenes } from './sharingScenes';
import { signInScenes } from './signInScenes';
import { syncScenes } from './syncScenes';
import { taskDetailScenes } from './taskDetailScenes';
import { todayScenes } from './todayScenes';

export const scenes: Scenes = {
  ...captureScenes,
  ...reviewScenes,
  ...todayScenes,
  ...taskDetailScenes,
  ...reminderScenes,
  ...boardScenes,
  ...focusScenes,
  ...projectScenes,
  ...signInScenes,
  ...settingsScenes,
  ...sharingScenes,
  ...navigationScenes,
  ...syncScenes,
};
