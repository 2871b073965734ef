import { useEffect, useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAction, type Action } from './useAction';
import { problemsWith, type Rules } from '../domain/validation';
import { haptics } from '../feedback/haptics';

const PAUSE_MS = 1500;

export interface BoundField {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  inputRef: (input: TextInput | null) => void;
}

export interface Form<Name extends string> extends Action {
  valid: boolean;
  field: (name: Name) => BoundField;
  focus: (name: Name) => void;
  /** Makes a field's return key go on to that one. */
  next: (name: Name) => {
    returnKeyType: 'next';
    submitBehavior: 'submit';
    onSubmitEditing: () => void;
  };
  /** Shows the problems of fields that the user has passed. */
  reveal: (names: Name[]) => void;
  /** Runs the task if the input is valid, and otherwise goes to the first problem. */
  submit: (task: () => Promise<unknown>) => void;
  clearMessages: () => void;
}

/**
 * Binds fields to their rules. A definite mistake shows at once. Text that is only unfinished
 * waits for a pause in typing, or for the user to move on.
 */
export function useForm<Name extends string>(
  rules: Rules<unknown>,
  values: Record<Name, string>,
  setValues: (values: Record<Name, string>) => void,
  /** As for `useAction`. */
  subject?: unknown,
): Form<Name> {
  const action = useAction(subject);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [revealed, setRevealed] = useState<string[]>([]);
  const problems = useMemo(() => problemsWith(rules, values), [rules, values]);

  useEffect(() => {
    const begun = problems.map(({ field }) => field).filter((name) => values[name as Name]);
    if (begun.length === 0) return;
    const timer = setTimeout(() => setRevealed((names) => [...names, ...begun]), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [problems, values]);

  const focus = (name: string): void => inputs.get(name)?.focus();

  return {
    ...action,
    valid: problems.length === 0,
    field: (name) => ({
      value: values[name],
      error: problems.find(
        ({ field, unfinished }) => field === name && (!unfinished || revealed.includes(name)),
      )?.message,
      onChangeText: (text) => {
        setRevealed((names) => names.filter((other) => other !== name));
        setValues({ ...values, [name]: text });
      },
      inputRef: (input) => void inputs.set(name, input),
    }),
    focus,
    next: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focus(name),
    }),
    reveal: (names) => setRevealed((shown) => [...shown, ...names]),
    submit: (task) => {
      const wrong = Object.keys(values).filter((name) =>
        problems.some(({ field }) => field === name),
      );
      if (wrong[0] === undefined) return action.run(task);
      haptics.refused();
      setRevealed(wrong);
      focus(wrong[0]);
    },
    clearMessages: () => {
      setRevealed([]);
      action.clearFailure();
    },
  };
}
