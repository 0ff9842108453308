import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { createStore, useStore, type StoreApi } from 'zustand';

import { showToast } from '@/components/toast';
import { textProblem, type TextRule } from '@/features/domain/limits';
import { journal } from '@/features/store/journal';
import {
  keyOf,
  type FormAddress,
  type UnsavedFields,
} from '@/features/store/repository/unsavedForm';
import { useLatest } from '@/utils/useLatest';

import { differences, restore, standing, valuesOf, without } from './unsavedFields';

export interface FormOptions<Values> extends FormAddress {
  /** The values' shape, to check what comes back from storage. Limits go in `rules`. */
  schema: z.ZodType<Values>;
  /** What is saved now, or a blank form's values. */
  saved: NoInfer<Values>;
  rules?: { [Field in keyof Values]?: TextRule };
  /** Anything beyond `rules` that stands in the way of saving. */
  hasProblem?: (values: Values) => unknown;
  /** Fields that last only while the form is open. */
  notKept?: readonly (keyof Values)[];
  /** Gets valid values, and says whether they were saved. */
  save?: (values: Values) => boolean | Promise<boolean>;
  onSaved?: () => void;
}

interface TextFieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  minLength: number | undefined;
  maxLength: number | undefined;
  error: string | undefined;
}

export interface Form<Values> {
  values: Values;
  change: (changes: Partial<Values> | ((latest: Values) => Partial<Values>)) => void;
  /** The props of a `TextField`. */
  field: (name: keyof Values) => TextFieldBinding;
  dirty: boolean;
  valid: boolean;
  /** Saving has been tried, so it is time to point out what is wrong. */
  tried: boolean;
  /** It opened with unsaved text. */
  restored: boolean;
  /** Storage refused the text, which would not outlive the app. */
  atRisk: boolean;
  /** Points out what is wrong, and says whether all is well. */
  check: () => boolean;
  /** Checks, saves and forgets the unsaved text. It saves once, until the next change. */
  submit: () => Promise<void>;
  /** Returns to the saved values. */
  discard: () => void;
}

interface FormState {
  key: string;
  fields: UnsavedFields;
  stage: 'editing' | 'saving' | 'saved';
  tried: boolean;
  restored: boolean;
  atRisk: boolean;
}

const UNTOUCHED = { stage: 'editing', tried: false, restored: false, atRisk: false } as const;

function openForm<Values extends object>(options: FormOptions<Values>): StoreApi<FormState> {
  const stored = without(journal().unsaved.read(options), options.notKept);
  const fields = restore(stored, options.schema, options.saved);
  const restored = Object.keys(fields).length > 0;
  return createStore<FormState>(() => ({ ...UNTOUCHED, key: keyOf(options), fields, restored }));
}

function problemOf<Values>(
  { rules, saved }: FormOptions<Values>,
  values: Values,
  name: keyof Values,
): string | undefined {
  const rule = rules?.[name];
  return rule && textProblem(rule, String(values[name] ?? ''), String(saved[name] ?? ''));
}

function isValid<Values>(options: FormOptions<Values>, values: Values): boolean {
  const names = Object.keys(options.rules ?? {}) as (keyof Values)[];
  return !names.some((name) => problemOf(options, values, name)) && !options.hasProblem?.(values);
}

/**
 * A form whose text outlives a swipe, Back and the app being killed. Draw it with `FormSheet`, or
 * put a `FormNotice` at the top of its screen.
 */
export function useForm<Values extends object>(options: FormOptions<Values>): Form<Values> {
  const { saved, rules, notKept, save, onSaved } = options;
  const [store, setStore] = useState(() => openForm(options));
  const { key, fields, stage, tried, restored, atRisk } = useStore(store);
  if (key !== keyOf(options)) setStore(openForm(options));

  const latest = (): Values => valuesOf(store.getState().fields, saved);
  const keep = async (next: UnsavedFields): Promise<void> => {
    const failed = !(await journal().unsaved.keep(options, without(next, notKept)));
    if (failed === store.getState().atRisk) return;
    store.setState({ atRisk: failed });
    if (failed) showToast("Couldn't store what you typed.", 'error');
  };

  // Restored text may have lasted in memory alone, and fields that have lapsed must not return.
  const keepRestored = useEffectEvent(() => keep(store.getState().fields));
  useEffect(() => void keepRestored(), [store]);

  const change: Form<Values>['change'] = useLatest((changes) => {
    const before = latest();
    const changed = typeof changes === 'function' ? changes(before) : changes;
    const next = differences({ ...before, ...changed }, saved);
    store.setState((state) => ({
      fields: next,
      stage: state.stage === 'saving' ? 'saving' : 'editing',
      restored: state.restored && Object.keys(next).length > 0,
    }));
    void keep(next);
  });

  const check = useLatest(() => {
    const passed = isValid(options, latest());
    if (!passed) store.setState({ tried: true });
    return passed;
  });

  const submit = useLatest(async () => {
    if (store.getState().stage !== 'editing' || !check()) return;
    store.setState({ stage: 'saving' });
    if (!(await save?.(latest()))) return store.setState({ stage: 'editing' });
    // The values stay on show, since a screen takes a moment to leave.
    store.setState({ ...UNTOUCHED, stage: 'saved' });
    void keep({});
    onSaved?.();
  });

  const discard = useLatest(() => {
    store.setState({ ...UNTOUCHED, fields: {} });
    void keep({});
  });

  const values = valuesOf(fields, saved);
  const dirty = stage !== 'saved' && Object.keys(standing(fields, saved)).length > 0;
  const field = (name: keyof Values): TextFieldBinding => {
    const rule = rules?.[name];
    return {
      value: String(values[name] ?? ''),
      onChangeText: (text) => change({ [name]: text } as Partial<Values>),
      minLength: rule && rule.min > 1 ? rule.min : undefined,
      maxLength: rule?.max,
      error: tried ? problemOf(options, values, name) : undefined,
    };
  };
  const valid = isValid(options, values);
  return { values, change, field, dirty, valid, tried, restored, atRisk, check, submit, discard };
}
