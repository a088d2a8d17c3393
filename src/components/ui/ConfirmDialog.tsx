import { useEffect, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDialog } from '@/stores/app/dialog';
import { colors, radii, shadows, sizes, space } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';
import { TopLayer } from './TopLayer';

/** Shows what `askToConfirm` asks. The root layout mounts it once. */
export function ConfirmDialog(): ReactElement | null {
  const question = useDialog((state) => state.question);
  const answer = useDialog((state) => state.answer);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const dialog = (
    <GestureHandlerRootView style={styles.scrim}>
      <View role="alertdialog" aria-label={question.title} style={styles.dialog}>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {question.title}
        </Text>
        <Text color={colors.textSoft} numberOfLines={8}>
          {question.message}
        </Text>
        <View style={styles.buttons}>
          <Button
            label={question.cancelLabel ?? 'Cancel'}
            onPress={() => answer(false)}
            style={styles.button}
          />
          <Button
            label={question.confirmLabel}
            look={question.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
            style={styles.button}
          />
        </View>
      </View>
    </GestureHandlerRootView>
  );

  // iOS cannot present a Modal from the root while a sheet is showing.
  if (Platform.OS === 'ios') return <TopLayer modal>{dialog}</TopLayer>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.phoneWidth - 2 * space.xxxl,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.floating,
    boxShadow: shadows.floating,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1 },
});
