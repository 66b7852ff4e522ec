import type { Mailer } from '../src/services/auth/mailer.js';

export interface PrintingMailer extends Mailer {
  getLatestCode(email: string): string | undefined;
}

/** Prints each code instead of mailing it. */
export function createPrintingMailer(): PrintingMailer {
  const codeByEmail = new Map<string, string>();
  return {
    sendSignInCode({ email, code }) {
      codeByEmail.set(email, code);
      console.log(`Sign-in code for ${email}: ${code}`);
      return Promise.resolve();
    },
    getLatestCode: (email) => codeByEmail.get(email.trim().toLowerCase()),
  };
}
