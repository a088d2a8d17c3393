import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MixSettings } from '@/components/mixing/MixSettings';
import { ScratchSettings } from '@/components/scratch/ScratchSettings';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useBarsInset } from '@/hooks/useBarsInset';
import { sizes, space } from '@/theme';

import { StorageSettings } from './StorageSettings';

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
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl, paddingTop: space.sm, paddingHorizontal: sizes.gutter },
});
