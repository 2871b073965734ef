import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type FocusEvent,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { AppText } from '../AppText';
import { FieldError } from './FieldError';
import { characterCount, cleanLine, cleanText, groupDigits } from '../../domain/text';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import { fontScaleLimits } from '../../theme/typography';
import { InView } from '../frames/InView';

type InputProps = Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor' | 'maxLength'>;

export interface FieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Shows a counter near it. The text is never cut: that would break a Hangul syllable. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Takes all the height that is left. */
  fill?: boolean;
  inputRef?: Ref<TextInput>;
}

function counterFor({ value, limit, multiline }: FieldProps): string | null {
  if (limit === undefined || value.length < limit * 0.8) return null;
  const count = characterCount(multiline ? cleanText(value) : cleanLine(value));
  return `${groupDigits(count)}/${groupDigits(limit)}`;
}

export function Field(props: FieldProps): ReactElement {
  const {
    label,
    hideLabel,
    error,
    hint,
    limit: _limit,
    leading,
    trailing,
    fill,
    inputRef,
    ...input
  } = props;
  const [focused, setFocused] = useState(false);
  const [height, setHeight] = useState<number>();
  const counter = counterFor(props);

  return (
    <InView when={focused && error} style={[layout.labelled, fill && layout.fill]}>
      {!hideLabel && (
        <View style={layout.row}>
          <AppText variant="label" style={layout.fill} aria-hidden>
            {label}
          </AppText>
          {counter && (
            <AppText variant="label" color={error ? 'loss' : 'secondary'} figures>
              {counter}
            </AppText>
          )}
        </View>
      )}
      <View
        collapsable={false}
        style={fill && styles.filling}
        onLayout={fill ? (event) => setHeight(event.nativeEvent.layout.height) : undefined}
      >
        <PaperInput
          maxFontSizeMultiplier={fontScaleLimits.text}
          {...input}
          ref={inputRef}
          mode="outlined"
          aria-label={label}
          error={error !== undefined}
          outlineColor={colors.clear}
          outlineStyle={styles.outline}
          style={[
            styles.input,
            input.multiline ? { height } : styles.oneLine,
            (focused || error !== undefined || hideLabel) && styles.lit,
          ]}
          contentStyle={[
            input.multiline && !fill && styles.fewLines,
            leading !== undefined && styles.afterLeading,
            trailing !== undefined && styles.beforeTrailing,
          ]}
          onFocus={(event: FocusEvent) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
        />
        {leading && <View style={[styles.adornment, styles.leading]}>{leading}</View>}
        {trailing && <View style={[styles.adornment, styles.trailing]}>{trailing}</View>}
      </View>
      <FieldError message={error} />
      {hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </InView>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16, backgroundColor: colors.field },
  lit: { backgroundColor: colors.card },
  oneLine: { height: sizes.field },
  fewLines: { minHeight: sizes.field, maxHeight: 180, paddingTop: 14, paddingBottom: 14 },
  filling: { flex: 1, overflow: 'hidden' },
  outline: { borderRadius: radii.field, borderWidth: 2 },
  afterLeading: { marginLeft: 26 },
  beforeTrailing: { marginRight: 32 },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leading: { left: 12, width: 24, pointerEvents: 'none' },
  trailing: { right: 2 },
});
