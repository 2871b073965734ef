import { ValidationError } from 'yup';

import { Refusal } from './errors';

/** Marks a problem that more typing may solve, so that a form can wait before showing it. */
export const UNFINISHED = 'unfinished';

export interface Rules<Value> {
  fields: object;
  validateSync(input: unknown, options: { abortEarly: boolean; disableStackTrace: boolean }): Value;
}

export interface Problem {
  field: string;
  message: string;
  unfinished: boolean;
}

export class InvalidInput extends Refusal {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map((problem) => problem.message).join('. '));
    this.problems = problems;
  }
}

/** The input in its stored form. Throws `InvalidInput` if it breaks a rule. */
export function accept<Value>(rules: Rules<Value>, input: object): Value {
  // Unknown keys are dropped here, since yup would take one such as "constructor" for a rule.
  const known = Object.entries(input).filter(([key]) => Object.hasOwn(rules.fields, key));
  try {
    return rules.validateSync(Object.fromEntries(known), {
      abortEarly: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new InvalidInput(
      error.inner.map(({ path = '', message, type }) => ({
        field: path,
        message,
        unfinished: type === UNFINISHED,
      })),
    );
  }
}

export function problemsWith(rules: Rules<unknown>, input: object): Problem[] {
  try {
    accept(rules, input);
    return [];
  } catch (error) {
    if (error instanceof InvalidInput) return error.problems;
    throw error;
  }
}
