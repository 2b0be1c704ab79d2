import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/shared/domain/text';
import { useLanguage } from '@/shared/i18n';
import { updateProfile } from '@/shared/stores/profile';
import { SegmentedControl } from '@/shared/ui';

const OPTIONS = [
  { value: 'nl', label: 'Nederlands' },
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const current = useLanguage();

  function choose(language: Language): void {
    void i18n.changeLanguage(language);
    updateProfile({ language });
  }

  return (
    <SegmentedControl label={t('language')} options={OPTIONS} value={current} onChange={choose} />
  );
}
