import { z } from 'zod';

const smtpErrorSchema = z.object({
  message: z.string(),
  code: z.string().optional(),
  command: z.string().optional(),
  responseCode: z.number().optional(),
  syscall: z.string().optional(),
});

const SETUP_ERROR_CODES = ['EDNS', 'ETLS', 'EAUTH', 'EENVELOPE'];
/** nodemailer gives these the same codes as failures in the middle of a message. */
const SETUP_ERROR_MESSAGE_PATTERN =
  /^Connection timeout|^Greeting never received|certificate|wrong version number/;

/** Returns whether the SMTP server refused one address, so that other addresses may still work. */
export function isRecipientRefusal(error: unknown): boolean {
  return smtpErrorSchema.safeParse(error).data?.command === 'RCPT TO';
}

/** After any other error, such as a timeout, the SMTP server may have accepted the message. */
export function isCertainlyUnsent(error: unknown): boolean {
  const {
    message = '',
    code = '',
    responseCode = 0,
    syscall,
  } = smtpErrorSchema.safeParse(error).data ?? {};
  return (
    responseCode >= 400 ||
    syscall === 'connect' ||
    SETUP_ERROR_CODES.includes(code) ||
    SETUP_ERROR_MESSAGE_PATTERN.test(message)
  );
}
