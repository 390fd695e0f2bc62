/** Settings that are fixed when the app is built. */
export interface AppConfig {
  /** Base URL of the HTTP API. */
  apiUrl: string;
  appVersion: string;
}
