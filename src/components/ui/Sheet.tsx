import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDropToClose } from '@/hooks/useDropToClose';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { askToConfirm } from '@/stores/app/dialog';
import type { Question } from '@/stores/dialog.store';
import { colors, radii, space } from '@/theme';

import { IconButton } from './IconButton';
import { MovingView } from './MovingView';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string | undefined;
  /** Before the title, such as artwork. */
  leading?: ReactNode;
  /** After the title, beside the close button. */
  action?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** The sheet takes its full height and the content does its own scrolling, as a list does. */
  fill?: boolean;
  /** While the sheet holds unsaved work, what to ask before it is closed. */
  unsaved?: Pick<Question, 'title' | 'message'> | null;
  testID?: string;
  children: ReactNode;
}

const DISCARD = { confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true };

/** The whole of a sheet's route. To close it from code, call `goBack`. */
export function Sheet({
  title,
  subtitle,
  leading,
  action,
  footer,
  fill = false,
  unsaved,
  testID,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const mayClose = async (): Promise<boolean> =>
    !unsaved || askToConfirm({ ...unsaved, ...DISCARD });
  const { drop, close, pullDown } = useDropToClose({ rises: true, mayClose });
  useLeaveGuard(unsaved ? close : null);
  const fade = useAnimatedStyle(() => ({ opacity: 1 - drop.get() / height }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: insets.top + space.xxl }]}
    >
      <MovingView style={[styles.scrim, fade]}>
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.fill} />
      </MovingView>
      <MovingView
        role="dialog"
        aria-modal
        aria-label={title}
        testID={testID}
        onAccessibilityEscape={close}
        style={[
          styles.sheet,
          fill && styles.fill,
          { paddingBottom: Math.max(insets.bottom, space.md) },
          slide,
        ]}
      >
        <GestureDetector gesture={pullDown}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              {leading}
              <View style={styles.fill}>
                <Text role="heading" variant="title" numberOfLines={1}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text color={colors.textMuted} numberOfLines={1}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              {action}
              <IconButton icon="close" label="Close" size={40} onPress={close} />
            </View>
          </View>
        </GestureDetector>
        {fill ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="always"
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </MovingView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.floating,
  },
  handle: {
    alignSelf: 'center',
    width: 46,
    height: 5,
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.xl,
    paddingRight: space.md,
  },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  footer: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
  },
});
