import { type ReactElement, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { ItemShortcuts, SearchResults, usePreparedSearch } from '@/features/item-search';
import { PhotoScan } from '@/features/photo-scan';
import { useOnline } from '@/shared/hooks/use-online';
import { useServices } from '@/shared/services';
import { Banner, Screen, ScreenHeader, TextField } from '@/shared/ui';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('scan');
  const { sortClassifier } = useServices();
  const online = useOnline();
  const screen = useRef<ScrollView>(null);
  const searchField = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const scrollToTop = useCallback(() => screen.current?.scrollTo({ y: 0, animated: false }), []);

  usePreparedSearch();

  return (
    <Screen ref={screen}>
      <ScreenHeader title={t('title')} subtitle={t('subtitle')} />
      {!online && <Banner tone="warning" icon="wifi-off" message={t('offline')} />}
      <TextField
        ref={searchField}
        icon="magnify"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        autoCapitalize="none"
        enterKeyHint="search"
        value={typed}
        onChangeText={setTyped}
      />
      {query !== '' && <SearchResults query={query} />}
      {query === '' && sortClassifier && (
        <PhotoScan
          classifier={sortClassifier}
          onSearch={() => searchField.current?.focus()}
          onStage={scrollToTop}
        >
          <ItemShortcuts />
        </PhotoScan>
      )}
      {query === '' && !sortClassifier && (
        <>
          <Banner
            icon="camera-off-outline"
            title={t('problem.misconfigured.title')}
            message={t('problem.misconfigured.message')}
          />
          <ItemShortcuts />
        </>
      )}
    </Screen>
  );
}
