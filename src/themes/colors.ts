import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

extend([a11yPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;

const LIGHT_BASE = {
  background: '#F5F7F5',
  surface: '#FFFFFF',
  field: '#EBEFEC',
  border: '#DFE5E0',
  outline: '#7C887F',
  text: '#121A15',
  muted: '#56635A',
  success: '#17703D',
  successTint: '#E2F4E7',
  warning: '#874900',
  warningTint: '#FFF0D6',
  danger: '#C0261F',
  dangerTint: '#FDEAE8',
  onDanger: '#FFFFFF',
  info: '#1D5BB5',
  infoTint: '#E6EFFC',
  raised: '#FFFFFF',
  scrim: '#0000008C',
};

const DARK_BASE: typeof LIGHT_BASE = {
  background: '#000000',
  surface: '#171B18',
  field: '#242A26',
  border: '#2C332E',
  outline: '#7C887F',
  text: '#F3F6F4',
  muted: '#A3AFA7',
  success: '#6FD58C',
  successTint: '#14301E',
  warning: '#FFC266',
  warningTint: '#35260C',
  danger: '#FF8D85',
  dangerTint: '#3B1614',
  onDanger: '#2B0605',
  info: '#8DB9FF',
  infoTint: '#13253F',
  raised: '#3A433D',
  scrim: '#000000B3',
};

/** The same in both themes: QR codes, the camera, the refusal screen, status marks and artwork. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#121A15',
  transparent: 'transparent',
  overlay: '#FFFFFF29',
  shadow: '#0000001F',
  refusal: '#C0261F',
  gold: '#FFD66B',
  successMark: '#2FAE5B',
  warningMark: '#F0B02F',
  infoMark: '#6F9FEA',
  dangerMark: '#D92D20',
};

interface BrandColors {
  primary: string;
  onPrimary: string;
  primaryTint: string;
  /** Between the tint and `primary`, for chart bars and artwork. Never carries text. */
  primarySoft: string;
}

export type Colors = typeof LIGHT_BASE & typeof FIXED_COLORS & BrandColors;
export type ColorName = keyof Colors;

/** Moves `color` away from the backgrounds' lightness until it is legible as text on all of them. */
function adjustForContrast(color: string, backgrounds: string[], isDark: boolean): string {
  const hsl = colord(color).toHsl();
  let candidate = color;
  while (
    backgrounds.some(background => colord(candidate).contrast(background) < MIN_TEXT_CONTRAST)
  ) {
    hsl.l += isDark ? 1 : -1;
    candidate = colord(hsl).toHex();
  }
  return candidate;
}

function deriveBrandColors(brandColor: string, isDark: boolean): BrandColors {
  const { h, s, l } = colord(brandColor).toHsl();
  const getShade = (maxSaturation: number, lightness: number): string =>
    colord({ h, s: Math.min(s, maxSaturation), l: lightness }).toHex();
  if (isDark) {
    const primaryTint = getShade(41, 13);
    const primary = adjustForContrast(
      getShade(52, Math.max(l, 59)),
      [primaryTint, DARK_BASE.field],
      true,
    );
    return { primary, primaryTint, onPrimary: getShade(69, 7), primarySoft: getShade(36, 32) };
  }
  const primaryTint = getShade(50, 93);
  const primary = adjustForContrast(brandColor, [primaryTint, LIGHT_BASE.field], false);
  return { primary, primaryTint, onPrimary: FIXED_COLORS.white, primarySoft: getShade(40, 70) };
}

export function createColors(brandColor: string, isDark: boolean): Colors {
  return {
    ...(isDark ? DARK_BASE : LIGHT_BASE),
    ...FIXED_COLORS,
    ...deriveBrandColors(brandColor, isDark),
  };
}

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'muted', background: 'field' },
};

/** Backgrounds for initials, drawn in `ink`. */
export const AVATAR_COLORS = [
  '#FFE2C2',
  '#D6E7FF',
  '#E9DDFF',
  '#D5F0DC',
  '#FFDDE3',
  '#D3F0EE',
  '#FFF0B8',
];
