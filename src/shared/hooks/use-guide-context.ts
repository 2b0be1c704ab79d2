import type { GuideContext } from '@/shared/domain/sorting';
import { useLanguage } from '@/shared/i18n';
import { useProfile } from '@/shared/stores/profile';

export function useGuideContext(): GuideContext {
  return { place: useProfile(), language: useLanguage() };
}
