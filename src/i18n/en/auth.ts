export const auth = {
  offline: 'You’re offline. Connect to continue.',
  welcome: {
    title: 'Measure for free.\nBuild better habits.',
    message:
      'Check your health at a station near you, then earn gifts for walking and drinking water.',
    healthIndex: 'Health index',
    steps: 'Steps',
    missionDone: 'Mission done',
    continueWithEmail: 'Continue with email',
    signInWithPasskey: 'Sign in with a passkey',
    accountDeleted: 'Your account and all its records have been deleted.',
  },
  email: {
    title: 'What’s your email?',
    message: 'We’ll send you a 6-digit code. If you’re new, this creates your account.',
    label: 'Email address',
    invalid: 'Enter an address like name@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}',
    label: '6-digit code',
    hint: 'The code works for 10 minutes.\nCan’t find it? Check your spam folder.',
    submit: 'Continue',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'We sent a new code.',
  },
  onboarding: {
    step: 'Step {{stepNumber}} of {{stepCount}}',
    signOut: 'Sign out',
  },
  disclaimer: {
    title: 'Before you start',
    message: 'Please read and agree to both parts.',
    noDiagnosis: {
      title: 'Jaeda is not medical care',
      message:
        'It doesn’t diagnose or treat disease. It supports better habits, such as exercise and diet.',
    },
    beforeExercise: {
      title: 'Ask before you exercise',
      message: 'Consult a doctor or an expert before you start exercising.',
    },
    emergency: {
      title: 'If you feel unwell',
      message: 'See a doctor, whatever your results say. In an emergency, call 119.',
    },
    consent: 'I understand and accept the medical disclaimer',
    progress: '{{checkedCount}} of 2 agreements checked',
    submit: 'Agree and continue',
  },
  healthData: {
    title: 'How we use your health data',
    items: {
      title: 'What we collect',
      message:
        'Your birth date, sex and height, your measurements, and your steps, heart rate and sleep.',
    },
    purpose: {
      title: 'Why',
      message: 'To show your results, health index and body age, and to count your missions.',
    },
    retention: {
      title: 'For how long',
      message: 'Until you delete your account, which you can do in Settings at any time.',
    },
    refusal: {
      title: 'Your choice',
      message: 'You may refuse, but Jaeda can’t be used without this data.',
    },
    consent: 'I agree to the processing of my health data',
  },
  passkeyOffer: {
    title: 'Sign in faster next time',
    message:
      'With a passkey, your face, fingerprint or screen lock signs you in. You can also add one later in Settings.',
    decline: 'Not now',
  },
  passkeys: {
    title: 'Passkeys',
    explanation:
      'A passkey signs you in with your face, fingerprint or screen lock, without waiting for an email.',
    empty: 'No passkeys yet',
    unsupported: 'This phone doesn’t support passkeys.',
    add: 'Add a passkey',
    added: 'Passkey added',
    synced: 'Synced passkey',
    deviceBound: 'Passkey on one device',
    addedOn: 'Added {{date}}',
    lastUsed: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    removeLabel: 'Remove the passkey added {{date}}',
    removeTitle: 'Remove this passkey?',
    removeMessage: 'It will no longer sign you in. You can still sign in with your email.',
    remove: 'Remove passkey',
  },
};
