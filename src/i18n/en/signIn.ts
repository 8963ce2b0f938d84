export const signIn = {
  title: 'Sign in with e-mail',
  emailHeadline: 'Keep your answers on any phone',
  emailDescription:
    'We’ll send you a six-digit code; there is no password. The answers on this phone join your account.',
  emailLabel: 'E-mail',
  emailInvalid: 'Enter an address like name@example.com.',
  sendCode: 'Send code',
  codeHeadline: 'Check your inbox',
  codeDescription: 'We sent a code to {{email}}. It works for 10 minutes.',
  codeLabel: 'Six-digit code',
  codeIncomplete: 'Enter all six digits.',
  submit: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'New code in {{seconds}} s',
  resent: 'A new code is on its way',
  changeEmail: 'Use another address',
  done: 'Signed in as {{email}}',
} as const;
