import { z } from 'zod';
import { timestampSchema } from './primitives';

export const periodSchema = z.enum(['30days', '90days', 'year', 'all']);
export type Period = z.infer<typeof periodSchema>;

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

export const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().default(false),
  period: periodSchema.default('90days'),
  appearance: appearanceSchema.default('system'),
  /** Null selects the build's default catalog URL. */
  catalogUrl: z.string().nullable().default(null),
  lastBackupAt: timestampSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
