import { productSchema, profileSchema, type Product, type Profile } from '@vitrine/domain';
import { isEqual, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_NAME = 'settings';

const accountSettingsSchema = z.object({
  /** The server's profile with `unsentProfileChanges` applied. */
  profile: profileSchema,
  unsentProfileChanges: profileSchema.partial(),
  products: z.array(productSchema),
  /** The Offline toggle of this device. It takes effect only with the Offline pack. */
  isOfflineToggleOn: z.boolean(),
  lastSyncedAt: z.number().nullable(),
});
export type AccountSettingsState = z.infer<typeof accountSettingsSchema>;

export type AccountSettings = Awaited<ReturnType<typeof openAccountSettings>>;

/** The profile, the packs and the device's preferences, kept on disk for an offline start. */
export async function openAccountSettings(storage: AccountStorage, defaultProfile: Profile) {
  const storedState = await storage.readValue(STORAGE_NAME, accountSettingsSchema);
  const store = createStore<AccountSettingsState>(
    () =>
      storedState ?? {
        profile: defaultProfile,
        unsentProfileChanges: {},
        products: [],
        isOfflineToggleOn: true,
        lastSyncedAt: null,
      },
  );

  function updateSettings(changes: Partial<AccountSettingsState>): void {
    const state = { ...store.getState(), ...changes };
    if (isEqual(state, store.getState())) return;
    store.setState(state);
    // After a failed write the state in memory stays correct, and the next change writes all of it.
    storage.writeValue(STORAGE_NAME, state).catch(() => undefined);
  }

  return {
    store,
    defaultProfile,
    setProducts: (products: Product[]) => updateSettings({ products }),
    setOfflineToggle: (isOfflineToggleOn: boolean) => updateSettings({ isOfflineToggleOn }),
    setLastSyncedAt: (lastSyncedAt: number) => updateSettings({ lastSyncedAt }),

    setServerProfile(serverProfile: Profile): void {
      updateSettings({ profile: { ...serverProfile, ...store.getState().unsentProfileChanges } });
    },

    changeProfile(changes: Partial<Profile>): void {
      const { profile, unsentProfileChanges } = store.getState();
      updateSettings({
        profile: { ...profile, ...changes },
        unsentProfileChanges: { ...unsentProfileChanges, ...changes },
      });
    },

    /** Forgets `sentChanges`, except the settings that changed again in the meantime. */
    settleProfileChanges(sentChanges: Partial<Profile>): void {
      const { unsentProfileChanges } = store.getState();
      updateSettings({
        unsentProfileChanges: omitBy(
          unsentProfileChanges,
          (value, name) => value === sentChanges[name],
        ),
      });
    },
  };
}
