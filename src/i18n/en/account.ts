export const account = {
  signIn: 'Sign in',
  signInAgain: 'Sign in again',
  offline: 'You’re offline. Connect to sign in.',
  email: {
    title: 'Your atlas, on every phone',
    message:
      'We’ll e-mail you a 6-digit code. There’s no password, and a new address gets a new account.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    required: 'Enter an e-mail address.',
    invalid: 'That doesn’t look like an e-mail address.',
    submit: 'Send code',
    firstSync_one:
      'The place on this phone will sync to your account. Private places never leave this phone.',
    firstSync_other:
      'The {{count, number}} places on this phone will sync to your account. Private places never leave this phone.',
    firstSync_zero:
      'Places you save will sync to your account. Private places never leave this phone.',
    resume: 'Sign in as {{email}} to carry on syncing where this phone left off.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    incomplete: 'Enter all 6 digits.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'New code sent',
    changeEmail: 'Use another address',
  },
  signedIn: 'Signed in as {{email}}',
  otherAccount: {
    title: 'This phone has another atlas',
    message: 'The places on this phone belong to {{previousEmail}}. What should happen to them?',
    add: 'Add them to this account',
    addDescription:
      'They’ll sync to {{email}}, and its partner will see those that aren’t private.',
    replace: 'Export and erase them',
    replaceDescription: 'Save a backup file, then start with this account’s own atlas.',
    exportFailed: 'Couldn’t make the backup. Nothing was erased.',
    eraseTitle: 'Did you save the backup?',
    eraseMessage: 'Private places and unsent changes can only be restored from that file.',
    erase: 'Erase and sign in',
  },
  errors: {
    network: 'Couldn’t reach the server. Check your connection, then try again.',
    unknown: 'Something went wrong. Try again in a moment.',
    invalid_request: 'That wasn’t accepted. Check what you typed.',
    unauthorized: 'Your session has ended. Sign in again.',
    invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
    too_many_codes: 'That’s too many codes: you can ask for 5 an hour. Try again later.',
    too_many_failures: 'That’s 20 wrong codes today. Try again tomorrow.',
    mail_unavailable: 'Couldn’t send the e-mail. Check the address, or try again in a moment.',
    email_not_registered:
      'Nobody uses Pinfolio with that address yet. Ask them to sign in once, then invite them.',
    self_invite: 'That’s your own address. Enter your partner’s.',
    already_linked: 'You already have a partner.',
    recipient_linked: 'They already have a partner.',
    too_many_invites: 'You can send 10 invites a day. Try again tomorrow.',
    invite_not_found: 'That invite is no longer open.',
  },
} as const;
