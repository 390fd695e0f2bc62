import { z } from 'zod/v3';
import { limits } from '../../../services/api/limits.gen';

export type EmailForm = { email: string };

/** The HTML standard's email pattern, with at least one dot in the domain. */
const EMAIL_PATTERN =
  /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?(\.[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?)+$/;

export function createEmailSchema(message: string): z.ZodType<EmailForm, z.ZodTypeDef, EmailForm> {
  const { maxLength } = limits.EmailCodeRequest.email;
  return z.object({
    email: z.string().trim().toLowerCase().max(maxLength, message).regex(EMAIL_PATTERN, message),
  });
}
