export const memberCode = {
  title: 'Member code',
  subtitle: 'Hold it up to the station’s reader',
  refresh: 'Get a new code',
  qrLabel: 'Member code as a QR code',
  timeLeft: 'Time left for this code',
  newCodeIn: 'New code in {{time}}',
  offlineBanner: 'Offline. This code works until its time is up.',
  offline: {
    title: 'You need a connection for a member code',
    message: 'Your code will appear as soon as you’re back online.',
  },
  tips: {
    title: 'For an accurate result',
    rest: 'Sit and rest for 5 minutes before blood pressure',
    fast: 'Fast for 8 hours before glucose',
    pacemaker: 'Skip body composition if you have a pacemaker',
  },
  waiting: 'Your result will appear here',
  waitingOffline: 'Results arrive when you’re back online',
  arrived: 'Your result has arrived',
  viewResult: 'View result',
};
