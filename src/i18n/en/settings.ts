export const settings = {
  title: 'Settings',
  memberNumber: 'Member no. {{memberNo}}',
  groups: { preferences: 'Preferences', about: 'About', account: 'Account' },
  language: 'Language',
  version: 'App version',
  operatorConsole: {
    title: 'Operator console',
    subtitle: 'Stations, missions, gifts and requests',
  },
  disclaimer: { title: 'Disclaimer and consent', agreedOn: 'Agreed on {{date}}' },
  notifications: {
    title: 'Notifications',
    updates: 'Updates',
    updatesFootnote:
      'Updates arrive while Jaeda is open, or when you next open it. They never show your health values.',
    reminders: 'Reminders',
    notifiesResults: { title: 'New results', subtitle: 'When a station sends your result' },
    notifiesGifts: { title: 'Gift updates', subtitle: 'When a gift is ready or cancelled' },
    remindsWater: { title: 'Drink water', subtitle: 'Every day at {{times}}' },
    remindsUnclaimedPoints: {
      title: 'Unclaimed points',
      subtitle: 'At {{times}}, if points are waiting',
    },
    request: {
      title: 'Notifications aren’t allowed yet',
      message: 'Allow them to get the updates and reminders you choose below.',
      allow: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are off for Jaeda',
      message:
        'Turn them on in your phone’s Settings to get updates and reminders. Results still appear in the app.',
    },
  },
  signOut: {
    title: 'Sign out?',
    message: 'This removes your data from this phone. Records saved to your account stay there.',
    unsentTitle_one: '{{count}} entry hasn’t been sent yet',
    unsentTitle_other: '{{count, number}} entries haven’t been sent yet',
    unsentMessage:
      'Unsent water, check-ins and device data will be lost. To keep them, connect to the internet before you sign out.',
    confirm: 'Sign out',
    confirmDiscard: 'Discard and sign out',
  },
  deletion: {
    row: 'Delete account',
    title: 'Delete your account?',
    message: 'All your results, activity, devices, missions and vouchers will be erased for good.',
    points: 'Points you will lose',
    gifts_one: '{{count}} pending gift will be cancelled',
    gifts_other: '{{count, number}} pending gifts will be cancelled',
    acknowledge: 'I understand this can’t be undone',
    confirm: 'Delete my account',
  },
};
