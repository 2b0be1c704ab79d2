import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Home } from '@/shared/domain/address';
import { type Profile, profileSchema } from '@/shared/domain/profile';

import { createStoredStore, resumeStorage } from '../storage';

type Preferences = Pick<Profile, 'reminderTime' | 'language'>;

/** The profile is null until onboarding is done. */
export const useProfileStore = createStoredStore({
  name: 'profile',
  schema: z.object({ profile: profileSchema.nullable() }),
  initial: { profile: null },
});

useProfileStore.subscribe(({ profile }) => {
  if (profile) resumeStorage();
});

/** For the screens that exist only after onboarding. */
export function useProfile(): Profile {
  const profile = useProfileStore((state) => state.profile);
  if (!profile) throw new Error('This screen needs a profile.');
  return profile;
}

export function createProfile(home: Home, preferences: Preferences): void {
  useProfileStore.setState({
    profile: { ...home, ...preferences, id: randomUUID(), createdAt: new Date().toISOString() },
  });
}

export function updateProfile(
  changes: Partial<Preferences & Pick<Profile, 'associationId'>>,
): void {
  useProfileStore.setState(({ profile }) => ({ profile: profile && { ...profile, ...changes } }));
}

/** Replaces the whole address, so that no part of the former street is left behind. */
export function moveHome(home: Home): void {
  const { profile } = useProfileStore.getState();
  if (!profile) return;
  const { id, createdAt, reminderTime, language } = profile;
  useProfileStore.setState({ profile: { ...home, id, createdAt, reminderTime, language } });
}
