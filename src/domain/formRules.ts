import { object } from 'yup';

import {
  givenPassword,
  mobileNumber,
  newPassword,
  optionalLine,
  paragraphs,
  passwordConfirmation,
  requiredLine,
  typedWon,
} from './fieldRules';

export const LIMITS = {
  personName: 30,
  contact: 50,
  jobName: 50,
  jobDetails: 1_000,
  income: 999_999_999,
  laborCost: 99_999_999,
  documentTitle: 100,
  documentBody: 100_000,
} as const;

export const passwordRules = object({ current: givenPassword });

export const phoneRules = object({ phone: mobileNumber });

export const ownerRules = phoneRules.shape({
  name: requiredLine(LIMITS.personName, 'Enter your name'),
});

const chosenPassword = object({ password: newPassword, confirmation: passwordConfirmation });

export const setupRules = ownerRules.concat(chosenPassword);
export const ownerEditRules = ownerRules.concat(passwordRules);
export const passwordChangeRules = passwordRules.concat(chosenPassword);
export const passwordResetRules = phoneRules.concat(chosenPassword);

export const workerRules = object({
  name: requiredLine(LIMITS.personName, 'Enter the worker’s name'),
  contact: optionalLine(LIMITS.contact),
});

export const jobRules = object({
  name: requiredLine(LIMITS.jobName, 'Enter a job name'),
  details: paragraphs(LIMITS.jobDetails),
  income: typedWon(LIMITS.income),
});

export const payRules = object({ laborCost: typedWon(LIMITS.laborCost) });

export const documentRules = object({
  title: optionalLine(LIMITS.documentTitle),
  body: paragraphs(LIMITS.documentBody),
});

/** What a form hands over for those rules: every field as typed. */
export type InputOf<Schema extends { fields: object }> = Record<keyof Schema['fields'], string>;
