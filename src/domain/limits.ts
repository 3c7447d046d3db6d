// Text limits are in Unicode code points, as on the server.
export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 80;
export const MAX_ASSISTANT_LABEL_LENGTH = 60;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export const MAX_MUTATIONS_PER_REQUEST = 500;
