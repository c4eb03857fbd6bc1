export const auth = {
  signIn: {
    title: 'Sign in',
    tagline: 'Score every arrow, with or without a signal.',
    email: 'Email',
    emailHint: 'We will email you a code. New here? This creates your account.',
    sendCode: 'Send code',
  },
  code: {
    title: 'Check your email',
    instructions:
      'We sent a {{length}}-digit code to {{email}}. It works for {{minutes}} minutes.',
    label: 'Code',
    hint: 'No email after a minute? Look in your spam folder.',
    invalid: 'Enter the {{length}} digits from the email.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
  },
  onboarding: {
    title: 'About you',
    introduction:
      'Nockline uses this to pick your rounds and fit its advice to you. You can change it later.',
    submit: 'Get started',
  },
  loadingAccount: 'Opening your account',
};
