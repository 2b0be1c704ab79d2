import type { Localized } from '@/shared/domain/text';

/** Makes a key that is missing from Dutch or French, or only there, a type error. */
export function defineMessages<Messages>(messages: {
  en: Messages;
  nl: NoInfer<Messages>;
  fr: NoInfer<Messages>;
}): Localized<Messages> {
  return messages;
}
