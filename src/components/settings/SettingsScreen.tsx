import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MixSettings } from '@/components/mixing/MixSettings';
import { ScratchSettings } from '@/components/scratch/ScratchSettings';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useBarsInset } from '@/hooks/useBarsInset';
import { sizes, space } from '@/theme';

import { StorageSettings } from './StorageSettings';

const LICENCES =
  "Uses FFmpeg (LGPL 2.1, ffmpeg.org), Signalsmith Stretch, miniaudio, Xiph.Org's Ogg, Vorbis and Opus, and others. THIRD_PARTY_NOTICES.md, supplied with the app, has their licences.";

export function SettingsScreen(): ReactElement {
  const paddingBottom = useBarsInset();
  return (
    <>
      <ScreenHeader title="Settings" subtitle="No account, no network, no data collected" />
      <ScrollView contentContainerStyle={[styles.sections, { paddingBottom }]}>
        <SettingsSection title="Mixing">
          <MixSettings />
        </SettingsSection>
        <SettingsSection title="Scratch">
          <ScratchSettings />
        </SettingsSection>
        <SettingsSection title="Storage">
          <StorageSettings />
        </SettingsSection>
        <SettingsSection title="About">
          <SettingsRow icon="code-slash-outline" title="Open-source software" hint={LICENCES} />
        </SettingsSection>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl, paddingTop: space.sm, paddingHorizontal: sizes.gutter },
});
