import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from './Glow';
import { useTapShield } from '../../feedback/TapShield';
import { ToastSlot, ToastSpacer } from '../../feedback/ToastSlot';
import { ScrollAreaContext } from '../../hooks/useScrollIntoView';
import { layout } from '../../theme/layout';
import { colors, sizes } from '../../theme/tokens';

// Keeps a field's message or suggestions in view along with the field.
const BELOW_FOCUSED_FIELD = 72;

interface Props {
  header?: ReactNode;
  /** The main actions. They stay within reach of the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Figures pinned to the bottom. The keyboard may cover them. */
  summary?: ReactNode;
  /** An open sheet. Everything else is hidden from screen readers meanwhile. */
  sheet?: ReactNode;
  /** False when the content is a list or an editor that scrolls by itself. */
  scrolls?: boolean;
  /** What the top of the content is about. A new subject scrolls there. */
  subject?: string | null;
  dark?: boolean;
  children?: ReactNode;
}

/** Owns safe areas, scrolling, the keyboard and the toast's place for every screen. */
export function Screen({
  header,
  footer,
  summary,
  sheet,
  scrolls = true,
  subject,
  dark,
  children,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  // With no footer, the way to save is the button under the last field.
  const [actionsHeight, setActionsHeight] = useState(sizes.button + sizes.touch);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (subject) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subject]);
  const area = useMemo(() => ({ scrollView: () => scroller.current, underKeyboard: true }), []);
  useTapShield();

  const actions = (
    <>
      <ToastSlot />
      {footer && (
        <View
          style={[layout.column, styles.footer]}
          onLayout={(event) => setActionsHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.page, dark && styles.dark]}>
      {!dark && <Glow />}
      <View
        collapsable={false}
        aria-hidden={Boolean(sheet)}
        style={[
          layout.fill,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header && <View style={[layout.column, styles.header]}>{header}</View>}
        {scrolls ? (
          <>
            <KeyboardAwareScrollView
              ref={scroller}
              bottomOffset={actionsHeight + BELOW_FOCUSED_FIELD}
              keyboardShouldPersistTaps="handled"
              style={layout.fill}
              contentContainerStyle={styles.grow}
            >
              <View style={[layout.column, layout.stack, styles.content]}>
                <ScrollAreaContext value={area}>{children}</ScrollAreaContext>
              </View>
              <ToastSpacer />
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: bottom }}>{actions}</KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <View style={layout.fill}>{children}</View>
            {actions}
          </KeyboardAvoidingView>
        )}
        {summary && <View style={[layout.column, styles.footer]}>{summary}</View>}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  dark: { backgroundColor: colors.night },
  header: { paddingVertical: sizes.gap },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, paddingBottom: sizes.gap },
  footer: { gap: 8, paddingTop: 8, paddingBottom: sizes.gap },
});
