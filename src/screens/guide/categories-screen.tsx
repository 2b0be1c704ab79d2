import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_IDS, getCategory } from '@/shared/domain/categories';
import { useLanguage } from '@/shared/i18n';
import { colours } from '@/shared/theme';
import { iconNamed, Row, RowGroup, Screen, ScreenHeader } from '@/shared/ui';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  return (
    <Screen>
      <ScreenHeader withBack title={t('categories.title')} subtitle={t('categories.subtitle')} />
      <RowGroup>
        {CATEGORY_IDS.map((id) => {
          const { icon, label } = getCategory(id);
          return (
            <Row
              key={id}
              icon={iconNamed(icon)}
              iconColour={colours.accent}
              title={label[language]}
              onPress={() => router.navigate(`/guide/${id}`)}
            />
          );
        })}
      </RowGroup>
    </Screen>
  );
}
