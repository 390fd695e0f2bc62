import { version } from '../../../package.json';
import type { AppConfig } from '../config';

// Babel replaces this variable with its value in the build environment.
declare const process: { env: { JAEDA_API_URL?: string } };

const DEVELOPMENT_API_URL = 'http://localhost:8080';

export function readBuildConfig(): AppConfig {
  const apiUrl = process.env.JAEDA_API_URL ?? (__DEV__ ? DEVELOPMENT_API_URL : undefined);
  if (!apiUrl) {
    throw new Error('JAEDA_API_URL must be set when a release bundle is built');
  }
  return { apiUrl, appVersion: version };
}
