import { Platform, type TextStyle } from 'react-native';

export const palette = {
  page: '#0F131C',
  raised: '#181B25',
  raisedMore: '#1C1F29',
  raisedMost: '#262A34',
  wash: 'rgba(255, 255, 255, 0.04)',
  washStrong: 'rgba(255, 255, 255, 0.08)',
  hairline: 'rgba(255, 255, 255, 0.08)',
  hairlineStrong: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(4, 6, 12, 0.74)',
  ink: '#DFE2EF',
  inkSoft: '#C2C6D8',
  inkMuted: '#9A9EB0',
  onFill: '#FFFFFF',
  cobalt: '#0066FF',
  red: '#DC2626',
} as const;

/** Each accent means one thing. A chip or a notice takes all three of its strengths. */
export const tones = {
  /** Links and origins. */
  blue: { ink: '#B3C5FF', fill: 'rgba(0, 102, 255, 0.14)', edge: 'rgba(77, 141, 255, 0.4)' },
  /** Money, selection and the current step. */
  gold: { ink: '#FFE399', fill: 'rgba(255, 227, 153, 0.11)', edge: 'rgba(255, 227, 153, 0.4)' },
  /** Waiting, warnings and focus. */
  amber: { ink: '#F4C300', fill: 'rgba(244, 195, 0, 0.11)', edge: 'rgba(244, 195, 0, 0.35)' },
  /** Live, done and destinations. */
  mint: { ink: '#00E297', fill: 'rgba(0, 226, 151, 0.1)', edge: 'rgba(0, 226, 151, 0.32)' },
  rose: { ink: '#FFB4AB', fill: 'rgba(220, 38, 38, 0.14)', edge: 'rgba(255, 120, 110, 0.36)' },
  grey: { ink: palette.inkSoft, fill: palette.washStrong, edge: palette.hairlineStrong },
} as const;
export type Tone = keyof typeof tones;

export function tint(tone: Tone): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: tones[tone].fill, borderColor: tones[tone].edge };
}

export const glow = {
  mainAction: '0 4px 18px rgba(0, 102, 255, 0.38)',
  floating: '0 10px 30px rgba(0, 0, 0, 0.55)',
  dawn: ['rgba(0, 102, 255, 0.38)', 'rgba(0, 60, 160, 0.12)', 'rgba(15, 19, 28, 0)'],
} as const;

export const gap = { hair: 2, xs: 4, sm: 8, ms: 12, md: 16, margin: 20, lg: 24, xl: 32 } as const;

export const corner = {
  bar: 4,
  field: 14,
  panel: 22,
  sheet: 28,
  orderCard: 32,
  round: 999,
} as const;

export const measure = {
  target: 48,
  field: 52,
  /** For hands in gloves. */
  gateTarget: 56,
  /** The narrowest that a card's main button gets before it wraps to its own row. */
  cardButton: 180,
  dialog: 420,
  sheet: 520,
  column: 720,
  sidebar: 216,
  inboxList: 420,
  deskFrom: 1024,
} as const;

/** Upper limits on the system font scale. */
export const maxFontScale = { content: 2, compact: 1.3 } as const;

/** A browser shows its own sans-serif until Inter has loaded. A phone takes one name only. */
function inter(face: string): string {
  return Platform.OS === 'web' ? `${face}, system-ui, sans-serif` : face;
}

export const faces = {
  regular: inter('Inter-Regular'),
  semiBold: inter('Inter-SemiBold'),
  bold: inter('Inter-Bold'),
};

export const lettering = {
  display: { fontFamily: faces.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: faces.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: {
    fontFamily: faces.semiBold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.2,
  },
  subheading: { fontFamily: faces.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: faces.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: faces.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: faces.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: faces.regular, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: faces.semiBold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: faces.semiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
