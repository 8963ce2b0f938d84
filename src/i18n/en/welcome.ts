export const welcome = {
  headline: 'The scene is yours.\nWhat do you do?',
  description: 'Step into the hardest choices in film and see what they say about you.',
  continue: 'Continue',
  signIn: 'Sign in with e-mail',
  recovery: {
    title: 'You’ve been signed out',
    description:
      'This phone has lost access to your account, but your answers are still here. Keep them, or start over?',
    signInHint: 'Afterwards you can sign in again as {{email}}.',
    keep: 'Keep my answers',
    startOver: 'Start over',
    confirmTitle: 'Start over?',
    confirmMessage: 'The answers and the profile on this phone will be erased.',
    confirm: 'Erase and start over',
  },
  startupFailure: {
    title: 'Couldn’t open your answers',
    message: 'The phone’s storage didn’t respond. Nothing has been changed or lost.',
  },
} as const;
