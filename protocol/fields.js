import { z } from 'zod';
import { countCodePoints, removeUnstorableCharacters } from './text.js';

export const idSchema = z.string().regex(/^[A-Za-z0-9._-]{1,64}$/);

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date();

/** An instant with its UTC offset, such as `2027-01-07T20:25:00.000-05:00`. */
export const timestampSchema = z.iso.datetime({ offset: true, precision: 3 });

/** Milliseconds since the Unix epoch. */
export const instantSchema = z.int().nonnegative();

export const countSchema = z.int().nonnegative();

/** A positive decimal string with at most two fraction digits. */
export const amountSchema = z
  .string()
  .regex(/^(?=.*[1-9])\d{1,12}(\.\d{1,2})?$/);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export function createRangeSchema({ min, max }) {
  return z.int().min(min).max(max);
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .min(1)
    .refine(
      text => countCodePoints(text) <= maxLength,
      `Text exceeds ${maxLength} code points`,
    )
    .refine(
      text => removeUnstorableCharacters(text) === text,
      'Text contains NUL or an unpaired surrogate',
    );
}
