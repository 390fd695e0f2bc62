import { TEST_LOGINS } from '../seed/testLogins';
import type { Inbox } from './Inbox';

/** Prints the addresses and test logins, and from then on every email code. */
export function announceServices(addresses: Record<string, string>, inbox: Inbox): void {
  const formatRow = (label: string, text: string) => `  ${label.padEnd(21)}${text}`;
  const lines = [
    '\nJaeda is running. Ctrl-C stops it.\n',
    ...Object.entries(addresses).map(([name, address]) => formatRow(name, address)),
    '\nTest logins (email codes appear here and beside the preview):\n',
    ...Object.values(TEST_LOGINS).map(({ email, description }) => formatRow(email, description)),
    '',
  ];
  console.log(lines.join('\n'));
  inbox.on('message', ({ recipient, code }) => console.log(`Email code for ${recipient}: ${code}`));
}
