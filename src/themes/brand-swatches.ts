import { DEFAULT_BRAND_COLOR } from '@kinlatch/domain/entities/organisation';

/** The brand colours that Branding offers. Each reaches 4.5:1 against white. */
export const BRAND_SWATCHES = [
  { name: 'green', color: DEFAULT_BRAND_COLOR },
  { name: 'teal', color: '#0F766E' },
  { name: 'sky', color: '#0369A1' },
  { name: 'blue', color: '#2450D6' },
  { name: 'purple', color: '#6941C6' },
  { name: 'pink', color: '#BE1870' },
  { name: 'red', color: '#B42335' },
  { name: 'orange', color: '#B8480C' },
  { name: 'gold', color: '#8F6400' },
  { name: 'slate', color: '#3F4D61' },
] as const;
