export const FONTS = {
  regular: 'AtkinsonRegular',
  bold: 'AtkinsonBold',
  extraBold: 'AtkinsonExtraBold',
};

type TypeStyle = { font: keyof typeof FONTS; size: number; doubled: number; leading: number };

/**
 * `doubled` is the size at 200% text. Reading text doubles; titles, which are large already, grow
 * less, so that a long Spanish word still fits on a small phone.
 */
const TYPE_STYLES = {
  small: { font: 'regular', size: 14, doubled: 28, leading: 1.4 },
  label: { font: 'bold', size: 14, doubled: 28, leading: 1.4 },
  body: { font: 'regular', size: 16, doubled: 32, leading: 1.45 },
  strong: { font: 'bold', size: 16, doubled: 32, leading: 1.4 },
  large: { font: 'bold', size: 18, doubled: 32, leading: 1.3 },
  section: { font: 'extraBold', size: 20, doubled: 34, leading: 1.25 },
  title: { font: 'extraBold', size: 28, doubled: 38, leading: 1.2 },
  display: { font: 'extraBold', size: 40, doubled: 44, leading: 1.1 },
  tab: { font: 'bold', size: 14, doubled: 22, leading: 1.2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

export function typeStyle(
  variant: TextVariant,
  textScale: number,
): { fontFamily: string; fontSize: number; lineHeight: number } {
  const { font, size, doubled, leading } = TYPE_STYLES[variant];
  const fontSize = Math.round(size + (doubled - size) * (textScale - 1));
  return { fontFamily: FONTS[font], fontSize, lineHeight: Math.round(fontSize * leading) };
}
