import type { ColorName } from '../styles/colors';

/** Background and foreground pairs of badges and notices. */
export const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accentContainer', foreground: 'accentText' },
  error: { background: 'errorContainer', foreground: 'error' },
  neutral: { background: 'border', foreground: 'text' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
