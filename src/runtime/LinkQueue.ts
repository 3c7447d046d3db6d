type Listener = (path: string) => void;

const APP_URL_PREFIX = /^(sunup:\/\/|https:\/\/[^/]+\/)/;

/** Holds the latest link until the signed-in navigator is there to open it. */
export class LinkQueue {
  private pendingPath: string | null = null;
  private listener: Listener | null = null;

  /** `path` has no leading slash, as in `tasks/<id>`. */
  openPath(path: string): void {
    if (this.listener) {
      this.listener(path);
    } else {
      this.deferPath(path);
    }
  }

  /** Holds `path` for the navigator of the next session. */
  deferPath(path: string): void {
    this.pendingPath = path;
  }

  getPendingPath(): string | undefined {
    return this.pendingPath ?? undefined;
  }

  /** Ignores the URLs of other schemes, such as an identity provider's redirect. */
  openUrl(url: string): void {
    if (APP_URL_PREFIX.test(url)) {
      this.openPath(url.replace(APP_URL_PREFIX, ''));
    }
  }

  subscribe(listener: Listener): () => void {
    const { pendingPath } = this;
    this.listener = listener;
    this.pendingPath = null;
    if (pendingPath !== null) {
      listener(pendingPath);
    }
    return () => {
      // Android can destroy an activity after its replacement has subscribed.
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }
}
