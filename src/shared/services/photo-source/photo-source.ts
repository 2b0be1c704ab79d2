export type PhotoOrigin = 'camera' | 'gallery';

export type PickedPhoto = { status: 'picked'; jpeg: string } | { status: 'cancelled' | 'denied' };

export interface PhotoSource {
  /** Gives a base64 JPEG of at most 1024 px, without metadata, and leaves no file behind. */
  pick: (origin: PhotoOrigin) => Promise<PickedPhoto>;
  /** Deletes the copies left by a run that was killed halfway. */
  sweep: () => void;
}
