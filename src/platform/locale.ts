export interface Locale {
  /** Returns the supported language that best matches the phone's preferences. */
  getLanguage(): 'ko' | 'en';
  /** Returns the phone's current IANA time zone. */
  getTimeZone(): string;
}
