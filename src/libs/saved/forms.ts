import { z } from 'zod';
import { normalizeNumber } from '../text';
import { createGenericName } from './entries';

const MAX_NAME_LENGTH = 60;

const customNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .transform(name => name || null);

export const editProductFormSchema = z.object({ customName: customNameSchema });

export const addProductFormSchema = z
  .object({
    itemNumber: z
      .string()
      .transform(text => normalizeNumber(text.replace(/[\s#]/g, '')))
      .pipe(
        z
          .string()
          .min(1, 'Enter the item number.')
          .regex(/^[1-9]\d{0,7}$/, 'An item number has up to 8 digits.'),
      ),
    customName: customNameSchema,
  })
  .transform(form => ({ ...form, name: createGenericName(form.itemNumber) }));
