import { z } from 'zod';

/** An amount of money in whole U.S. cents. */
export const centsSchema = z.int();
export type Cents = z.infer<typeof centsSchema>;

/** A calendar date with no time zone, as `YYYY-MM-DD`. Sorts as a string. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** A wall-clock time with no time zone, as `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export type LocalTime = z.infer<typeof localTimeSchema>;

/** A calendar month, as `YYYY-MM`. */
export type LocalMonth = string;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export type Timestamp = z.infer<typeof timestampSchema>;

/** Digits without leading zeros; see `normalizeNumber`. */
export const itemNumberSchema = z.string().regex(/^(0|[1-9]\d*)$/);
export type ItemNumber = z.infer<typeof itemNumberSchema>;

export type Unsubscribe = () => void;

export interface Progress {
  completed: number;
  total: number;
}
