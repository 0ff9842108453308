import { z } from 'zod';

/** Version 2 only adds optional fields. Each version has a stored journal among the fixtures. */
const FORMAT_VERSION = 2;

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown().optional() });

export type Fault = 'unreadable' | 'newer';
export type Decoded<T> = { value: T; fault?: undefined } | { value?: undefined; fault: Fault };

export function encode(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decode<T>(
  text: string,
  schema: z.ZodType<T>,
  belongs: (value: T) => boolean = () => true,
): Decoded<T> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { fault: 'newer' };
    const value = schema.parse(data);
    return belongs(value) ? { value } : { fault: 'unreadable' };
  } catch {
    return { fault: 'unreadable' };
  }
}
