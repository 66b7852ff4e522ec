import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export interface SignInMail {
  email: string;
  code: string;
  lifetimeMinutes: number;
}

export interface Mailer {
  sendSignInCode(mail: SignInMail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode({ email, code, lifetimeMinutes }) {
      await transport.sendMail({
        from: senderAddress,
        to: email,
        subject: `${code} is your Pinfolio sign-in code`,
        text: [
          `Your Pinfolio sign-in code is ${code}.`,
          `It works once, for ${lifetimeMinutes} minutes.`,
          'If you did not ask for it, you can ignore this message.',
        ].join('\n\n'),
      });
    },
  };
}
