export const notifications = {
  channels: { results: 'New results', gifts: 'Gift updates', reminders: 'Reminders' },
  results: { title: 'Your result is ready', body: 'Tap to see your new measurement.' },
  gifts: { title: 'There’s news about your gift', body: 'Tap to see your request.' },
  water: {
    title: 'Time for a glass of water',
    body: 'Have a glass, then add it to your missions.',
  },
  unclaimedPoints: {
    title: 'You have points waiting',
    body: 'You finished a mission. Collect its points before they expire.',
  },
};
