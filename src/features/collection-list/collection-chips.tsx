import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { type Collection, collectionName, isOwn } from '@/shared/domain/schedule';
import { useLanguage } from '@/shared/i18n';
import { StreamChip, Text } from '@/shared/ui';
import { collectionNotes } from '@/shared/upkeep';

/** One day's rounds, each opening its stream, with what is special about them underneath. */
export function CollectionChips({ collections }: { collections: Collection[] }): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const nameOf = (collection: Collection): string => collectionName(collection, language);
  const notesOf = (collection: Collection): string[] =>
    isOwn(collection) ? [t('ownDay')] : collectionNotes(collection, language);

  function withItsStreams(note: string): string {
    const concerned = collections.filter((collection) => notesOf(collection).includes(note));
    return concerned.length === collections.length
      ? note
      : `${concerned.map(nameOf).join(', ')} · ${note}`;
  }

  return (
    <View>
      <View className="flex-row flex-wrap gap-x-2">
        {collections.map((collection) => (
          <Pressable
            key={collection.id}
            role="button"
            onPress={() => router.navigate(`/stream/${collection.streamId}`)}
            className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
          >
            <StreamChip streamId={collection.streamId} label={nameOf(collection)} />
          </Pressable>
        ))}
      </View>
      {[...new Set(collections.flatMap(notesOf))].map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {withItsStreams(note)}
        </Text>
      ))}
    </View>
  );
}
