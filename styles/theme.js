export const colors = {
  page: '#201925',
  beyondPage: '#16111A',
  card: '#2A1E30',
  cardBorder: '#44334D',
  dialog: '#1A1625',
  fill: 'rgba(255, 255, 255, 0.05)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(185, 84, 236, 0.18)',
  scrim: 'rgba(8, 5, 12, 0.72)',
  shade: 'rgba(16, 8, 20, 0.42)',
  clear: 'transparent',
  // Too faint against the page for small text: use it on icons, borders and glows.
  accent: '#CC31E8',
  accentFill: 'rgba(204, 49, 232, 0.15)',
  accentBorder: 'rgba(204, 49, 232, 0.45)',
  selected: 'rgba(147, 51, 234, 0.35)',
  text: '#FFFFFF',
  textSecondary: '#B8A5C4',
  textAccent: '#D8B4FE',
  warning: '#FBBF24',
  danger: '#FF8A8A',
  success: '#6BCF7F',
};

export const categoryColors = {
  restaurant: '#FF6B6B',
  cafe: '#FFD93D',
  sight: '#4ECDC4',
  museum: '#BB86FC',
  park: '#6BCF7F',
  shopping: '#748FFC',
};

export const urgeColors = {
  snacks: '#FFD93D',
  drinks: '#FF8FB8',
  delivery: '#4ECDC4',
  shopping: '#8FA5FF',
  gaming: '#6BCF7F',
  social: '#5CC8FF',
  sleep: '#C9A0FF',
  smoking: '#FFA573',
};

/** Each intensity burns hotter than the last. White text keeps its contrast on every ground. */
export const heat = {
  mild: { flame: '#FFE08A', ground: ['#6B4A7E', '#3A2A55'], glow: '0 0 10px #FFE08A26' },
  medium: { flame: '#FFB35C', ground: ['#B04A14', '#5E2150'], glow: '0 0 18px #FF8A3D4D' },
  spicy: { flame: '#FF7A6B', ground: ['#D3191F', '#6E0B45'], glow: '0 0 26px #FF3B3080' },
};

export const gradients = {
  button: ['#9333EA', '#7C3AED'],
  line: ['#B954EC', '#667EEA', '#B954EC'],
  logo: ['#F06BFF', '#7C3AED'],
};

export const glow = '0 0 12px rgba(204, 49, 232, 0.45)';

export const radii = { tag: 8, control: 12, card: 16, sheet: 24, round: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20 };

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** From this text scale up, side-by-side layouts stack. */
export const LARGE_TEXT = 1.4;

/** On wider screens the app is a centred column of this width. */
export const COLUMN_WIDTH = 520;

export const typography = {
  display: { size: 32, weight: 'bold' },
  title: { size: 24, weight: 'bold' },
  section: { size: 18, weight: 'bold' },
  row: { size: 17, weight: 'semibold' },
  button: { size: 16, weight: 'semibold' },
  body: { size: 15, weight: 'regular' },
  label: { size: 14, weight: 'semibold' },
  caption: { size: 13, weight: 'medium' },
  small: { size: 12, weight: 'semibold' },
};

/** A six-digit hex colour at the given opacity. */
export function tint(hex, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hex + alpha.padStart(2, '0');
}
