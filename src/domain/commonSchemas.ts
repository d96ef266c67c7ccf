import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
