import { getMunicipality } from '@/shared/domain/address';
import type { Locator } from '@/shared/services/locator';
import { useProfileStore } from '@/shared/stores/profile';

import { inScenario } from '../scenario.store';

/** Puts the user a short walk from the centre of the home municipality. */
export const sampleLocator: Locator = {
  locate() {
    const { profile } = useProfileStore.getState();
    if (inScenario('location-denied') || !profile) return Promise.resolve('blocked');
    const { lat, lng } = getMunicipality(profile.municipalityId);
    return Promise.resolve({ lat: lat - 0.006, lng: lng + 0.009 });
  },
};
