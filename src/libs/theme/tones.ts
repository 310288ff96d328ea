import type { ColorName } from './colors';

export type Tone = 'accent' | 'neutral' | 'saving' | 'error';

/** Background and foreground pairs with AA contrast in both themes. */
export const toneColors: Record<
  Tone,
  { background: ColorName; foreground: ColorName }
> = {
  accent: { background: 'accentWash', foreground: 'accentText' },
  neutral: { background: 'hairline', foreground: 'ink' },
  saving: { background: 'savingWash', foreground: 'saving' },
  error: { background: 'errorWash', foreground: 'error' },
};
