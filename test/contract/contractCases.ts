import { authCases } from './authCases';
import { mergeCases } from './mergeCases';
import { projectCases } from './projectCases';
import { pullCases } from './pullCases';

/** The behaviour that the in-memory server and the real server share. */
export const contractCases = Object.entries({
  ...authCases,
  ...pullCases,
  ...mergeCases,
  ...projectCases,
});
