import { EventEmitter, on } from 'node:events';

const DELIVERY_TIMEOUT_MS = 10_000;

export interface InboxMessage {
  recipient: string;
  code: string;
  html: string;
}

/** Holds the latest sign-in email of each recipient. */
export class Inbox extends EventEmitter<{ message: [InboxMessage] }> {
  private readonly messages = new Map<string, InboxMessage>();
  private readonly readMessages = new WeakSet<InboxMessage>();

  addMessage(message: InboxMessage): void {
    this.messages.delete(message.recipient);
    this.messages.set(message.recipient, message);
    this.emit('message', message);
  }

  /** Returns the messages, newest first. */
  listMessages(): InboxMessage[] {
    return [...this.messages.values()].reverse();
  }

  deleteMessage(recipient: string): void {
    this.messages.delete(recipient);
  }

  /** Returns the code of the recipient's unread message, waiting for one when there is none. */
  async readEmailCode(recipient: string): Promise<string> {
    const stored = this.messages.get(recipient);
    const message =
      stored && !this.readMessages.has(stored) ? stored : await this.waitForMessage(recipient);
    this.readMessages.add(message);
    return message.code;
  }

  private async waitForMessage(recipient: string): Promise<InboxMessage> {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    try {
      for await (const [message] of on(this, 'message', { signal })) {
        if (message.recipient === recipient) {
          return message;
        }
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
    throw new Error(`no email for ${recipient} arrived within ${DELIVERY_TIMEOUT_MS} ms`);
  }
}
