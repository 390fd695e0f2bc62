/** Accounts of the development database. Their email codes arrive in the local inbox. */
export const TEST_LOGINS = {
  member: { email: 'member@jaeda.test', description: 'A year of results, activity and points' },
  operator: { email: 'operator@jaeda.test', description: 'Has the operator console' },
  newMember: { email: 'new@jaeda.test', description: 'Starts at the disclaimer' },
} as const;
