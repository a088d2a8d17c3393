import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ui/ActionRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PlaylistKind } from '@/domain/models';
import { KIND_NAMES, type TrackList } from '@/domain/playlist';
import { countTracks } from '@/lib/words';
import { usePlaylists } from '@/stores/app/playlists';
import { colors, iconSizes, radii, space } from '@/theme';

interface ListSectionsProps {
  /** Marks the lists that already hold this track. */
  trackId?: string;
  onChoose: (list: TrackList) => void;
  onCreate: (kind: PlaylistKind) => void;
}

const SECTIONS: { kind: PlaylistKind; title: string; icon: IconName; purpose: string }[] = [
  { kind: 'playlist', title: 'Playlists', icon: 'albums', purpose: 'Tracks in your own order' },
  { kind: 'mixlist', title: 'Mix Lists', icon: 'infinite', purpose: 'Tracks that blend together' },
];

/** Playlists, then Mix Lists, each led by a row that makes a new one. */
export function ListSections({ trackId, onChoose, onCreate }: ListSectionsProps): ReactElement {
  const lists = usePlaylists((state) => state.lists);

  const describe = ({ entries }: TrackList): string =>
    entries.some((entry) => entry.trackId === trackId)
      ? `${countTracks(entries.length)} · already has this one`
      : countTracks(entries.length);

  return (
    <View style={styles.sections}>
      {SECTIONS.map(({ kind, title, icon, purpose }) => (
        <View key={kind} role="group" aria-label={title} style={styles.section}>
          <Text role="heading" variant="overline" color={colors.active} style={styles.caption}>
            {title}
          </Text>
          <ActionRow
            icon="add"
            label={`Create ${KIND_NAMES[kind]}`}
            hint={purpose}
            onPress={() => onCreate(kind)}
            style={[styles.row, styles.create]}
          />
          {lists
            .filter((list) => list.kind === kind)
            .map((list) => (
              <ActionRow
                key={list.id}
                icon={icon}
                label={list.name}
                hint={describe(list)}
                onPress={() => onChoose(list)}
                style={styles.row}
              >
                <Icon name="chevron-forward" size={iconSizes.sm} color={colors.textMuted} />
              </ActionRow>
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl },
  section: { gap: space.xs + space.xxs },
  caption: { paddingLeft: space.xs, paddingBottom: space.xs },
  row: {
    paddingVertical: space.md,
    borderRadius: radii.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  create: { borderColor: colors.actionOutline, backgroundColor: colors.actionTint },
});
