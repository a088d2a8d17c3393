import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { FingerRing } from '@/components/touch/FingerRing';
import { TouchSurface } from '@/components/touch/TouchSurface';
import { Text } from '@/components/ui/Text';
import type { ScratchGeometry } from '@/domain/scratch-hand';
import { haptic } from '@/lib/haptics';
import { settingsStore, useSettings } from '@/stores/app/settings';
import { colors, radii, space } from '@/theme';

import { useScratchKeys } from './useScratchKeys';
import { useScratchTouch } from './useScratchTouch';

interface ScratchSurfaceProps {
  label: string;
  /** Keep it the same object between renders. */
  geometry: ScratchGeometry;
  /** Shown until the first scratch. */
  hint: string | null;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

function acknowledgeGrab(): void {
  haptic('light');
  const { settings, change } = settingsStore.getState();
  if (!settings.scratchHintSeen) void change({ scratchHintSeen: true });
}

/** Makes whatever it shows scratchable by finger, mouse, keyboard and screen reader. */
export function ScratchSurface({
  label,
  geometry,
  hint,
  children,
  ...view
}: ScratchSurfaceProps): ReactElement {
  const sensitivity = useSettings((state) => state.settings.scratchSensitivity);
  const hintSeen = useSettings((state) => state.settings.scratchHintSeen);
  const { handlers, holder } = useScratchTouch(geometry, sensitivity, acknowledgeGrab);
  const keys = useScratchKeys(label, sensitivity);

  return (
    <TouchSurface handlers={handlers} urgent {...keys} {...view}>
      {children}
      {hint && !hintSeen ? (
        <View style={styles.hint}>
          <Text variant="caption" style={styles.hintText}>
            {hint}
          </Text>
        </View>
      ) : null}
      <FingerRing point={holder} />
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.activeOutline,
    backgroundColor: colors.floating,
  },
  hintText: { textAlign: 'center' },
});
