import { Emitter } from '../services/Emitter';

export interface Draft {
  key: string;
  text: string;
}

/**
 * The unsaved text of inputs, by key. It is outside the Redux state because an action
 * for each keystroke would run the selectors of every mounted row.
 */
export class DraftStore {
  private texts = new Map<string, string | null>();
  private readonly changes = new Emitter<Draft>();

  readonly subscribe = this.changes.subscribe;

  getText(key: string): string {
    return this.texts.get(key) ?? '';
  }

  hasText(): boolean {
    return [...this.texts.values()].some(text => text?.trim());
  }

  setText(key: string, text: string): void {
    this.texts.set(key, text);
    this.changes.emit({ key, text });
  }

  /** Replaces all drafts without notifying subscribers, when a session starts or ends. */
  replaceAll(textsByKey: Record<string, string | null>): void {
    this.texts = new Map(Object.entries(textsByKey));
  }
}
