import { randomInt, randomUUID } from 'node:crypto';
import { ApiError } from '../../src/services/api/ApiError';
import type { RequestOptions, ResponseBody } from '../../src/services/api/operations';
import type { operations } from '../../src/services/api/schema.gen';
import type { Schemas } from '../../src/services/api/types';
import type { Member, State } from './state';

export interface Context {
  state: State;
  /** The scheme, host and port at which the server was reached. */
  origin: string;
  token: string;
  stationKey: string;
  /** The owner of `token`. Reading it throws `token_invalid` when there is none. */
  member: Member;
}

export type Handlers = {
  [Id in keyof operations]?: (
    context: Context,
    request: RequestOptions<operations[Id]>,
  ) => ResponseBody<operations[Id]>;
};

export function createError(status: number, code: Schemas['ErrorCode'], message: string): ApiError {
  return new ApiError({ status, code, message });
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw createError(404, 'not_found', `id ${id} does not exist`);
  }
  return item;
}

/** Every list fits on one page. */
export function createPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function filterByQuery<Item>(
  items: Item[],
  query: string | undefined,
  getTexts: (item: Item) => string[],
): Item[] {
  const term = (query ?? '').toLowerCase();
  return items.filter(item => getTexts(item).some(text => text.toLowerCase().includes(term)));
}

export function createDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export function emitEvent(
  state: State,
  member: Member,
  type: Schemas['EventType'],
  refId: string,
): void {
  state.events.emit('event', member, { id: randomUUID(), type, refId });
}
