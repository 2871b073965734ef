import { useEffect, useRef, useState, type ReactElement } from 'react';

import { AppText } from '../AppText';
import { Field, type FieldProps } from './Field';
import { regroupAmount } from '../../domain/moneyTyping';
import { fontScaleLimits } from '../../theme/typography';

export function MoneyField({ value, onChangeText, ...rest }: FieldProps): ReactElement {
  const selected = useRef({ start: Infinity, end: Infinity });
  // A phone first reports the caret of the ungrouped text, and iOS never reports ours.
  const staleReportDue = useRef(false);
  const [selection, setSelection] = useState<FieldProps['selection']>();

  // The caret is placed for one frame and then let go, so that the user can move it again.
  useEffect(() => {
    if (selection === undefined) return;
    const frame = requestAnimationFrame(() => {
      staleReportDue.current = false;
      setSelection(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [selection]);

  const regroup = (text: string): void => {
    const { start, end } = selected.current;
    const caret = Math.min(end, value.length);
    const selectionStart = start < caret ? start : undefined;
    const after = regroupAmount({ text: value, caret, selectionStart }, text);
    selected.current = { start: after.caret, end: after.caret };
    staleReportDue.current = after.text !== text;
    if (after.text !== text) setSelection({ start: after.caret, end: after.caret });
    onChangeText(after.text);
  };

  return (
    <Field
      value={value}
      onChangeText={regroup}
      selection={selection}
      onSelectionChange={(event) => {
        if (!staleReportDue.current) selected.current = event.nativeEvent.selection;
        staleReportDue.current = false;
      }}
      keyboardType="number-pad"
      autoComplete="off"
      placeholder="0"
      maxFontSizeMultiplier={fontScaleLimits.control}
      leading={
        <AppText color="secondary" inControl aria-hidden>
          ₩
        </AppText>
      }
      {...rest}
    />
  );
}
