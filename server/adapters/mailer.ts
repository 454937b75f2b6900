import { createTransport } from 'nodemailer';
import { limits } from '../../contract/limits';
import { ApiError } from '../http/apiError';
import { isLoopback, type Settings } from '../settings';

export type CodeSender = (email: string, code: string) => Promise<void>;

/** Short enough that the app hears of a silent mail server before its own timeout. */
const SMTP_TIMEOUT_MS = 7000;

export function createCodeSender(mail: Settings['mail']): CodeSender {
  if (!mail) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: mail.url,
    requireTLS: !isLoopback(new URL(mail.url).hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return async (email, code) => {
    try {
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        subject: `${code} is your City Events code`,
        text: [
          `Your City Events sign-in code is ${code}.`,
          `It works once, for ${limits.codeMinutes} minutes.`,
          'If you did not ask for it, ignore this message.',
        ].join('\n\n'),
      });
    } catch (error) {
      // A mail server may quote the subject in its refusal.
      const cause = new Error(`SMTP failed: ${String(error).replaceAll(code, '…')}`);
      throw new ApiError('mail_unavailable', { cause });
    }
  };
}
