import { errors } from './en/errors';
import { i18n } from './index';

export interface ErrorDescription {
  /** A sentence for the member in the current language. */
  message: string;
  code: string;
}

function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : 'internal_error';
}

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.keys(errors).includes(code);
}

/** A code that this app version does not know keeps its name and gets the general sentence. */
export function describeError(error: unknown): ErrorDescription {
  const code = getErrorCode(error);
  const key = isTranslatedCode(code) ? code : 'internal_error';
  return { message: i18n.t(key, { ns: 'errors' }), code };
}
