import type { PhotoSource } from '@/shared/services/photo-source';
import { pickPhoto } from '@/shared/services/photo-source/pick-photo';

import { inScenario } from '../scenario.store';

/** The real picker and resizer. A browser never denies them, and keeps no files to sweep. */
export const browserPhotoSource: PhotoSource = {
  pick: (origin) =>
    origin === 'camera' && inScenario('camera-denied')
      ? Promise.resolve({ status: 'denied' })
      : pickPhoto(origin),
  sweep: () => undefined,
};
