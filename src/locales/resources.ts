import accounts from './en/accounts.json';
import board from './en/board.json';
import capture from './en/capture.json';
import common from './en/common.json';
import errors from './en/errors.json';
import focus from './en/focus.json';
import projects from './en/projects.json';
import reminders from './en/reminders.json';
import review from './en/review.json';

const en = {
  accounts,
  board,
  capture,
  common,
  errors,
  focus,
  projects,
  reminders,
  review,
};

export const resources = { en: { translation: en } };

export type Language = keyof typeof resources;
