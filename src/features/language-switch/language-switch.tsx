import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Language, LANGUAGES } from '@/shared/domain/text';
import { useLanguage } from '@/shared/i18n';
import { updateProfile } from '@/shared/stores/profile';
import { SegmentedControl } from '@/shared/ui';

export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const current = useLanguage();

  function choose(language: Language): void {
    void i18n.changeLanguage(language);
    updateProfile({ language });
  }

  return (
    <SegmentedControl
      label={t('language')}
      options={LANGUAGES.map((value) => ({ value, label: t('languageName', { lng: value }) }))}
      value={current}
      onChange={choose}
    />
  );
}
