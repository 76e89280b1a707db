import {createTransport} from 'nodemailer';
import {
  CODE_LIFETIME_MIN,
  type CodeVerification,
} from '../../../contract/accounts';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';

/** Shorter than the app's 10 s, so that the user learns the cause. */
const SMTP_TIMEOUT_MS = 8000;

export async function sendCodeMail(
  {configuration, logger}: ServerDependencies,
  {email, code}: CodeVerification,
): Promise<void> {
  const transport = createTransport({
    url: configuration.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  try {
    await transport.sendMail({
      from: configuration.MAIL_FROM,
      to: {name: '', address: email},
      subject: `${code} is your Switchback code`,
      text: [
        `Your Switchback sign-in code is ${code}.`,
        `It works once and expires in ${CODE_LIFETIME_MIN} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (error) {
    // An SMTP error's message can quote the recipient's address.
    const errorCode = (error as NodeJS.ErrnoException).code;
    logger.error({errorCode}, 'Sending a sign-in code failed');
    throw new ApiError(
      502,
      'mailFailed',
      'The SMTP server did not accept the message',
    );
  }
}
