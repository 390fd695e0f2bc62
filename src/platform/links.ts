export interface Links {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
