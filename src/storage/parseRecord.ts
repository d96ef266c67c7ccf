import * as v from 'valibot';

import { parseJson } from '@/domain/text/parseJson';

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export function parseRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string | null,
): Output | null {
  if (text === null) return null;
  const result = v.safeParse(schema, parseJson(text));
  return result.success ? result.output : null;
}
