import type {Listener, Unsubscribe} from './emitter';

export interface Linking {
  /** Opens `url` in the browser, or in the app that handles it. */
  openUrl(url: string): Promise<void>;
  /** Returns the URL that launched the app, if one did. */
  getInitialUrl(): Promise<string | undefined>;
  /** The listener receives each URL that opens the running app. */
  subscribe(listener: Listener<string>): Unsubscribe;
}
