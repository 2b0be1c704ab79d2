import type { Classification } from '@/shared/domain/sorting';
import type { Language } from '@/shared/domain/text';

export interface SortClassifier {
  /** The host that receives photos, shown before the first one is sent. */
  host: string;
  /** Takes a base64 JPEG, and rejects with a `ServiceError`. */
  classify: (jpeg: string, language: Language, signal?: AbortSignal) => Promise<Classification>;
}
