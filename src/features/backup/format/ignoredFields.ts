import { templateSchema } from '@/features/domain/template';

import { fieldOf } from './problems';
import { fileSchema, LIST_NAMES, recordSchemas, type IgnoredField } from './records';

/** They describe the device that wrote the file, so nothing of the person's is lost with them. */
const DEVICE_FIELDS = ['aiAvailable', 'reminderId'];

function unknownIn(place: string, records: unknown[], shape: object): IgnoredField[] {
  const known = new Set([...Object.keys(shape), ...DEVICE_FIELDS]);
  const names = new Set<string>();
  for (const record of records) {
    for (const name of Object.keys(record as object)) {
      if (!known.has(name) && fieldOf(record, name) !== null) names.add(name);
    }
  }
  return Array.from(names, (name) => ({ place, name }));
}

/** The fields of a checked file that hold a value and that the format doesn't have. */
export function ignoredFields(json: unknown): IgnoredField[] {
  const listIn = (parent: unknown, name: string): unknown[] =>
    (fieldOf(parent, name) ?? []) as unknown[];
  return [
    ...unknownIn('the file', [json], fileSchema.shape),
    ...unknownIn('settings', [fieldOf(json, 'settings')], fileSchema.shape.settings.shape),
    ...LIST_NAMES.flatMap((list) => unknownIn(list, listIn(json, list), recordSchemas[list].shape)),
    ...unknownIn(
      "a template's hypotheses",
      listIn(json, 'templates').flatMap((template) => listIn(template, 'hypotheses')),
      templateSchema.shape.hypotheses.element.shape,
    ),
  ];
}
