import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStore } from '../platform/storage';
import type { Schemas } from '../services/api/types';

/** One account's choices on this phone. */
export interface Preferences {
  notifiesResults: boolean;
  notifiesGifts: boolean;
  remindsWater: boolean;
  remindsUnclaimedPoints: boolean;
  /** A language choice that the server has not stored yet. */
  unsavedLanguage: Schemas['Language'] | null;
  isPasskeyOfferPending: boolean;
  hasRequestedNotifications: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  notifiesResults: true,
  notifiesGifts: true,
  remindsWater: false,
  remindsUnclaimedPoints: true,
  unsavedLanguage: null,
  isPasskeyOfferPending: false,
  hasRequestedNotifications: false,
};

export function createPreferencesStore(store: KeyValueStore): PreferencesStore {
  return createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      storage: createJSONStorage(() => ({
        getItem: key => store.getString(key) ?? null,
        setItem: (key, value) => store.set(key, value),
        removeItem: key => store.remove(key),
      })),
    }),
  );
}
