import type { KeyValueStore } from '../../../platform/storage';

export interface StoredValue<T> {
  get(): T;
  set(value: T): void;
}

/** A JSON value in the account's store. */
export function createStoredValue<T>(
  store: KeyValueStore,
  name: string,
  initialValue: T,
): StoredValue<T> {
  const key = `devices.${name}`;
  return {
    get() {
      const json = store.getString(key);
      return json === undefined ? initialValue : (JSON.parse(json) as T);
    },
    set: value => store.set(key, JSON.stringify(value)),
  };
}
