import { getStream } from '../streams';
import type { Language } from '../text';
import type { Collection } from './collection';

export function collectionName({ name, streamId }: Collection, language: Language): string {
  return (name ?? getStream(streamId).label)[language];
}
