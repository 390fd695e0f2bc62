import * as z from 'zod/mini';
import { limits } from '../../../services/api/limits.gen';

export type EmailForm = { email: string };

export function createEmailSchema(message: string): z.ZodMiniType<EmailForm, EmailForm> {
  const address = z
    .email({ pattern: z.regexes.html5Email, error: message })
    .check(
      z.regex(/@.+\../, message),
      z.maxLength(limits.EmailCodeRequest.email.maxLength, message),
    );
  return z.object({ email: z.pipe(z.string().check(z.trim(), z.toLowerCase()), address) });
}
