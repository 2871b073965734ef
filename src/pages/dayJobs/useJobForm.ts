import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import type { ShowDay } from './dayTypes';
import type { Draft } from './useDraft';
import { jobRules } from '../../domain/formRules';
import { changedFields } from '../../domain/jobInput';
import { formatWon } from '../../domain/money';
import type { Job, JobInput } from '../../domain/records';
import { useToaster } from '../../feedback/toaster';
import { useForm, type Form } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import type { DayView } from '../../services/jobs/LedgerService';

export interface JobForm extends Form<keyof JobInput> {
  changed: boolean;
  /** A saved job's name has been typed over, which often means that another job is meant. */
  renamed: boolean;
  save: () => Promise<void>;
  /** Gives the new job's id. */
  saveAsNew: () => Promise<string>;
  discard: () => Promise<void>;
}

function describeChange(previous: Job, input: JobInput): string {
  const fields = changedFields(previous, input);
  if (fields.includes('name')) return `Changed from “${previous.name}”`;
  if (!fields.includes('income')) return 'Details changed';
  const income = `changed from ${formatWon(previous.income)}`;
  return fields.length === 1 ? `Income ${income}` : `Details changed, and income ${income}`;
}

export function useJobForm({ slot, selected }: DayView, draft: Draft, show: ShowDay): JobForm {
  const { jobs } = useServices();
  const toaster = useToaster();
  const { input } = draft;
  const form = useForm(jobRules, input, draft.type);
  const changes = changedFields(selected, input);

  const clearMessages = useEffectEvent(form.clearMessages);
  useEffect(() => () => clearMessages(), [slot.id]);

  return {
    ...form,
    changed: changes.length > 0,
    renamed: selected !== null && changes.includes('name'),
    save: async () => {
      show(slot.workDate, slot.id);
      const outcome = await jobs.save(slot, input);
      draft.markSaved();
      Keyboard.dismiss();
      if (outcome.change !== 'overwrote') return toaster.show('Job saved');
      const { previous } = outcome;
      toaster.show(describeChange(previous, input), () =>
        jobs.undoOverwrite(previous).then(draft.forget),
      );
    },
    saveAsNew: async () => {
      const id = await jobs.saveAsNew(slot.id, input);
      draft.forget();
      show(slot.workDate, id);
      toaster.show('Job added');
      return id;
    },
    discard: async () => {
      await draft.discard();
      form.clearMessages();
    },
  };
}
