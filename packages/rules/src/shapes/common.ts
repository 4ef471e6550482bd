import { z } from 'zod';

export const idShape = z.string().regex(/^[^\p{Control}\p{Surrogate}]{1,200}$/u, 'Expected an id');
export const instantShape = z.iso.datetime({ offset: true });
/** A calendar date, `YYYY-MM-DD`, in the zone's timezone. */
export const dateShape = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'There is no year 0');
export const centsShape = z.int().min(0);
export const latShape = z.number().min(-90).max(90);
export const lonShape = z.number().min(-180).max(180);

/** Text that a person typed. PostgreSQL can store neither NUL nor half a surrogate pair. */
export function textShape(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'too_long')
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'bad_characters');
}

export const pointShape = z.object({ lat: latShape, lon: lonShape });
export type Point = z.infer<typeof pointShape>;

export const LANGUAGES = ['en', 'es'] as const;
export const languageShape = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageShape>;

export const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];
