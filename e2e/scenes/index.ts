import { accountScenes } from './accountScenes';
import { boardScenes } from './boardScenes';
import { captureScenes } from './captureScenes';
import { focusScenes } from './focusScenes';
import { navigationScenes } from './navigationScenes';
import { projectScenes } from './projectScenes';
import { reminderScenes } from './reminderScenes';
import { reviewScenes } from './reviewScenes';
import type { Scenes } from './Scene';
import { syncScenes } from './syncScenes';

export const scenes: Scenes = {
  ...captureScenes,
  ...reviewScenes,
  ...reminderScenes,
  ...boardScenes,
  ...focusScenes,
  ...projectScenes,
  ...accountScenes,
  ...navigationScenes,
  ...syncScenes,
};
