import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBarsInset } from '@/hooks/useBarsInset';
import { usePlaylists } from '@/stores/app/playlists';
import { sizes, space } from '@/theme';

import { ListSections } from './ListSections';

export function PlaylistsScreen(): ReactElement {
  const count = usePlaylists(({ lists }) => lists.length);
  const paddingBottom = useBarsInset();
  return (
    <View style={styles.screen}>
      <ScreenHeader
        title="Playlists"
        subtitle={count === 0 ? 'No lists yet' : `${count} ${count === 1 ? 'list' : 'lists'}`}
      />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ListSections
          onChoose={({ id }) => router.navigate({ pathname: '/list/[id]', params: { id } })}
          onCreate={(kind) => router.navigate({ pathname: '/new-list', params: { kind } })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingTop: space.sm, paddingHorizontal: sizes.gutter },
});
