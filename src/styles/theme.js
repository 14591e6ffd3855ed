/** Text follows the phone's text size up to this multiple. */
export const MAX_FONT_SCALE = 2;

/** Headers do not scroll, so they grow less and leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;

const metrics = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { field: 12, button: 14, card: 20, sheet: 24, pill: 999 },
  touchTarget: 44,
  controlHeight: 48,
  pressedOpacity: 0.6,
  disabledOpacity: 0.45,
  typography: {
    title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
    body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
    caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
    overline: {
      fontSize: 12,
      lineHeight: 16,
      fontWeight: '600',
      letterSpacing: 0.6,
      textTransform: 'uppercase',
    },
  },
};

export const lightTheme = {
  ...metrics,
  isDark: false,
  colors: {
    brand: '#2E7D32',
    onBrand: '#FFFFFF',
    brandSurface: '#E8F5E9',
    onBrandSurface: '#1B5E20',
    canvas: '#F3F4F6',
    surface: '#FFFFFF',
    field: '#F9FAFB',
    outline: '#E5E7EB',
    outlineStrong: '#C3C9D2',
    text: '#1A1A1A',
    textMuted: '#5B6472',
    neutralSurface: '#E7E9ED',
    caution: '#92400E',
    cautionSurface: '#FEF3C7',
    cautionFill: '#F59E0B',
    danger: '#B91C1C',
    dangerSurface: '#FEE2E2',
    info: '#1D4ED8',
    infoSurface: '#DBEAFE',
    scrim: '#11182780',
    shadow: '#1118270F',
  },
  // Earlier colours differ most in hue and lightness, and are assigned first.
  drugColors: [
    ...['#2563EB', '#9333EA', '#0E8A9C', '#D0216F', '#334155', '#8B7355', '#0D9BD7', '#D946EF'],
    ...['#581C87', '#6366F1', '#164E63', '#EC4899', '#1E3A8A', '#7C8798', '#09090B', '#831843'],
  ],
};

export const darkTheme = {
  ...metrics,
  isDark: true,
  colors: {
    brand: '#6EE7B7',
    onBrand: '#052E16',
    brandSurface: '#14352A',
    onBrandSurface: '#D1FAE5',
    canvas: '#111827',
    surface: '#1F2937',
    field: '#18212F',
    outline: '#374151',
    outlineStrong: '#566173',
    text: '#F9FAFB',
    textMuted: '#B4BCC8',
    neutralSurface: '#2F3A4A',
    caution: '#FBBF24',
    cautionSurface: '#3B2F12',
    cautionFill: '#D97706',
    danger: '#FCA5A5',
    dangerSurface: '#451A1A',
    info: '#93C5FD',
    infoSurface: '#172554',
    scrim: '#00000099',
    shadow: '#00000040',
  },
  drugColors: [
    ...['#60A5FA', '#C9A7FD', '#22D3EE', '#F472B6', '#E2E8F0', '#C9AE84', '#0EA5E9', '#E879F9'],
    ...['#E9D5FF', '#818CF8', '#A5F3FC', '#FBCFE8', '#BFDBFE', '#94A3B8', '#A970F5', '#DB6A9A'],
  ],
};

const TONE_TOKENS = {
  brand: { foreground: 'onBrandSurface', background: 'brandSurface' },
  neutral: { foreground: 'textMuted', background: 'neutralSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  caution: { foreground: 'caution', background: 'cautionSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

/** Returns the foreground and background of `tone`: brand, neutral, info, caution or danger. */
export function getToneColors(theme, tone) {
  const { foreground, background } = TONE_TOKENS[tone];
  return { foreground: theme.colors[foreground], background: theme.colors[background] };
}

/** Returns the colour of a token name, or `color` itself when it is already a colour value. */
export function resolveColor(theme, color) {
  return theme.colors[color] ?? color;
}

/** Returns a six-digit hexadecimal `color` at `opacity` (0 to 1). */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
