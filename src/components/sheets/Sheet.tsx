import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTapShield } from '../../feedback/TapShield';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useMotion } from '../../hooks/useMotion';
import { ScrollAreaContext } from '../../hooks/useScrollIntoView';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import { AppText } from '../AppText';

const RISE = 40;

interface Props {
  title: string;
  caption?: string;
  /** For a tap outside and Android's Back. Without it, only the sheet's own buttons end it. */
  onClose?: () => void;
  /** Buttons that stay in view however long the content is. */
  actions?: ReactNode;
  /** Leaves the keyboard alone, for a sheet that opens with a field in focus. */
  takesInput?: boolean;
  children?: ReactNode;
}

/**
 * Drawn inside its screen, not in a native modal: a modal would stay above the lock's cover, and
 * iOS cannot open a picker while one is closing.
 */
export function Sheet({
  title,
  caption,
  onClose,
  actions,
  takesInput,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [translateY, moveTo] = useMotion(RISE);
  useEffect(() => moveTo(0, 220), [moveTo]);
  useEffect(() => {
    if (!takesInput) Keyboard.dismiss();
  }, [takesInput]);

  const scroller = useRef<ScrollView>(null);
  const area = useMemo(() => ({ scrollView: () => scroller.current }), []);
  useTapShield(title);
  useAndroidBack(onClose);

  return (
    <View style={styles.scrim} accessibilityViewIsModal onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[layout.fill, { minHeight: insets.top + 8 }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          testID="sheet"
          style={[
            styles.panel,
            { paddingBottom: insets.bottom + sizes.gap, transform: [{ translateY }] },
          ]}
        >
          <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            tabIndex={0}
          >
            <View style={layout.labelled}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {caption !== undefined && (
                <AppText variant="note" color="secondary">
                  {caption}
                </AppText>
              )}
            </View>
            <ScrollAreaContext value={area}>{children}</ScrollAreaContext>
          </ScrollView>
          {actions && <View style={[layout.wrap, styles.actions]}>{actions}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    paddingTop: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: 10, paddingHorizontal: sizes.gutter },
  actions: { paddingHorizontal: sizes.gutter, paddingTop: sizes.gap },
});
