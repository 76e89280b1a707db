/** Set when the app is built, from the uncommitted file .env. */
export interface BuildConfiguration {
  /** Without a trailing slash. Empty in a build that has no server. */
  serverUrl: string;
  /** Mounting Google's map view without a key crashes the app. */
  hasGoogleMapsKey: boolean;
}
