import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNotices } from '@/stores/app/notices';
import type { Notice } from '@/stores/notices.store';
import { colors, radii, shadows, sizes, space } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TopLayer } from './TopLayer';

const KINDS = {
  info: { icon: 'checkmark-circle', color: colors.active, role: 'status', shownMs: 2500 },
  error: { icon: 'alert-circle', color: colors.dangerText, role: 'alert', shownMs: 7000 },
} as const;

function Toast({ id, kind, message }: Notice): ReactElement {
  const dismiss = useNotices((state) => state.dismiss);
  const { icon, color, role, shownMs } = KINDS[kind];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismiss(id), shownMs);
    return () => clearTimeout(timer);
  }, [dismiss, id, message, shownMs]);

  return (
    <View role={role} style={styles.toast}>
      <Icon name={icon} color={color} />
      <Text numberOfLines={4} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Toasts, at the top where no bar or keyboard hides them. Touches pass through them. */
export function Notices(): ReactElement | null {
  const notices = useNotices((state) => state.notices);
  const insets = useSafeAreaInsets();
  if (notices.length === 0) return null;
  return (
    <TopLayer modal={false}>
      <View style={[styles.stack, { paddingTop: insets.top + space.sm }]}>
        {notices.map((notice) => (
          <Toast key={notice.id} {...notice} />
        ))}
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  stack: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: sizes.gutter,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floating,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
