/** The flows that prove an e-mail address with a code. Each key also names the flow's strings. */
export const CODE_FLOWS = {
  // Company setup is the third step.
  registration: {
    codePath: '/auth/register/code',
    entryRouteName: 'Registration',
    laterSteps: ['not_started'],
  },
  reset: { codePath: '/auth/reset-password/code', entryRouteName: 'ResetPassword', laterSteps: [] },
} as const;

export type CodeFlow = keyof typeof CODE_FLOWS;
