import { Platform } from 'react-native';
import { version } from '../../../package.json';
import type { AppConfig } from '../config';

// Babel replaces these variables with their values in the build environment.
declare const process: { env: { JAEDA_API_URL?: string; JAEDA_GOOGLE_MAPS_API_KEY?: string } };

const DEVELOPMENT_API_URL = 'http://localhost:8080';

export function readBuildConfig(): AppConfig {
  const apiUrl = process.env.JAEDA_API_URL ?? (__DEV__ ? DEVELOPMENT_API_URL : undefined);
  if (!apiUrl) {
    throw new Error('JAEDA_API_URL must be set when a release bundle is built');
  }
  return { apiUrl, appVersion: version };
}

/** Google Maps crashes on Android without an API key. Apple Maps needs none. */
export function canShowMap(): boolean {
  return Platform.OS === 'ios' || Boolean(process.env.JAEDA_GOOGLE_MAPS_API_KEY);
}
