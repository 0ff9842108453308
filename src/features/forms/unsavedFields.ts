import type { z } from 'zod';

import type { UnsavedFields } from '@/features/store/repository/unsavedForm';

function asJson(value: unknown): string {
  return JSON.stringify(value ?? null);
}

function savedJson(saved: object, field: string): string {
  return asJson((saved as Record<string, unknown>)[field]);
}

/** Without the fields whose saved value has changed since they were typed. */
export function standing(fields: UnsavedFields, saved: object): UnsavedFields {
  return Object.fromEntries(
    Object.entries(fields).filter(([field, { over }]) => over === savedJson(saved, field)),
  );
}

export function valuesOf<Values extends object>(fields: UnsavedFields, saved: Values): Values {
  const typed = Object.entries(standing(fields, saved)).map(([field, each]) => [field, each.typed]);
  return { ...saved, ...Object.fromEntries(typed) };
}

/** Only what differs is held, so that the other fields follow what is saved meanwhile. */
export function differences(values: object, saved: object): UnsavedFields {
  return Object.fromEntries(
    Object.entries(values)
      .map(([field, typed]) => [field, { typed, over: savedJson(saved, field) }] as const)
      .filter(([, { typed, over }]) => asJson(typed) !== over),
  );
}

export function without(fields: UnsavedFields, names: readonly PropertyKey[] = []): UnsavedFields {
  return Object.fromEntries(Object.entries(fields).filter(([field]) => !names.includes(field)));
}

/** The stored fields that still apply. Each is checked alone, so a bad one costs no other. */
export function restore<Values extends object>(
  stored: UnsavedFields,
  schema: z.ZodType<Values>,
  saved: Values,
): UnsavedFields {
  let values = saved;
  for (const [field, { typed, over }] of Object.entries(stored)) {
    if (over !== undefined && over !== savedJson(saved, field)) continue;
    values = schema.safeParse({ ...values, [field]: typed }).data ?? values;
  }
  return differences(values, saved);
}
