// tailwind.config.js reads this file, so it imports nothing.

const light = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F2F4F8',
  secondary: '#E8EBF3',
  tint: '#EAF3FE',
  hero: '#2E2B5E',
  heroRaised: '#47437F',
  night: '#0B0A18',
  accent: '#F8B81B',
  dangerTint: '#FDECEC',
  successTint: '#E5F6EC',
  warningTint: '#FEF4E0',

  heading: '#2E2B5E',
  body: '#1F2037',
  muted: '#4B5563',
  action: '#0B68C8',
  danger: '#B91C1C',
  success: '#166534',
  warning: '#7A4A00',
  onAction: '#FFFFFF',
  onHero: '#FFFFFF',
  onAccent: '#2E2B5E',

  /** Hairlines, which only decorate. */
  line: '#DDE1EA',
  /** The edge of a control, which a rider has to see. */
  edge: '#6B7280',
  /** Rings filled shapes where their fill alone is too faint. */
  outline: 'transparent',
  scrim: 'rgba(11, 10, 24, 0.6)',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  page: '#0B0A18',
  card: '#17162B',
  surface: '#1D1C35',
  secondary: '#2A2948',
  tint: '#132844',
  hero: '#26234F',
  heroRaised: '#403C75',
  night: '#0B0A18',
  accent: '#F8B81B',
  dangerTint: '#3A171D',
  successTint: '#11301F',
  warningTint: '#35280B',

  heading: '#FFFFFF',
  body: '#E8EBF3',
  muted: '#B4B9CF',
  action: '#6FB2FF',
  danger: '#FF9C9C',
  success: '#7EDDA3',
  warning: '#FBD073',
  onAction: '#0B0A18',
  onHero: '#FFFFFF',
  onAccent: '#0B0A18',

  line: '#302F4E',
  edge: '#8B90AD',
  outline: 'transparent',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const contrast: Colors = {
  ...light,
  hero: '#000000',
  heroRaised: '#2B2B2B',
  night: '#000000',
  accent: '#FFD23F',

  heading: '#000000',
  body: '#000000',
  muted: '#1F1F1F',
  action: '#003A85',
  danger: '#850000',
  success: '#00451C',
  warning: '#4D2E00',
  onAccent: '#000000',

  line: '#000000',
  edge: '#000000',
  outline: '#000000',
  scrim: 'rgba(0, 0, 0, 0.8)',
};

export const themes = { light, dark, contrast };
export type ThemeName = keyof typeof themes;

export const TONES = ['body', 'heading', 'muted', 'action', 'danger', 'success'] as const;
export type Tone = (typeof TONES)[number];

type Pairing = { background: ColorName; ink?: ColorName };

const pairings = {
  page: { background: 'page' },
  card: { background: 'card' },
  surface: { background: 'surface' },
  secondary: { background: 'secondary' },
  tint: { background: 'tint' },
  hero: { background: 'hero', ink: 'onHero' },
  heroRaised: { background: 'heroRaised', ink: 'onHero' },
  action: { background: 'action', ink: 'onAction' },
  accent: { background: 'accent', ink: 'onAccent' },
  danger: { background: 'dangerTint', ink: 'danger' },
  success: { background: 'successTint', ink: 'success' },
  warning: { background: 'warningTint', ink: 'warning' },
} satisfies Record<string, Pairing>;

export type Fill = keyof typeof pairings;

/** Each background with the one text colour that it allows; without one, every tone is legible. */
export const fills: Record<Fill, Pairing> = pairings;
