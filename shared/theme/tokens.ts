import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 4, md: 8, lg: 16, xl: 24 } as const;

export const size = {
  touch: 48,
  /** Pay and the keypad's keys. */
  touchLarge: 56,
  topBar: 56,
  dialog: 420,
  form: 560,
  page: 960,
  /** From this window width on, panes sit side by side. */
  wide: 768,
  /** Below this window height, as on a phone held sideways, tall content goes into two columns. */
  short: 520,
  /** Below this window height, a keypad tightens so that all of its keys show. */
  compact: 720,
} as const;

/** Each weight is a family of its own, since Android cannot pick a weight from a loaded font. */
export const font = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const typeScale = {
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: font.bold, fontSize: 30, lineHeight: 36 },
  display: { fontFamily: font.bold, fontSize: 40, lineHeight: 48 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;

/** On a pump: idle is neutral, authorized and fueling info, lifted attention, to pay due, paid success, and error danger. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'due' | 'refund' | 'attention';

/** `main` is for text, icons and borders, and reads on `soft`, a card and the background. `onMain` reads on `main`. */
export interface ToneColors {
  main: string;
  soft: string;
  onMain: string;
}

const lightTone = (main: string, soft: string): ToneColors => ({ main, soft, onMain: '#FFFFFF' });
const darkTone = (main: string, soft: string): ToneColors => ({ main, soft, onMain: '#121212' });

/** The same in light and dark. `onFill` reads on the first three and `onAccent` on the accent. */
const fills = {
  primaryFill: '#1565C0',
  payFill: '#2E7D32',
  dangerFill: '#B00020',
  onFill: '#FFFFFF',
  accent: '#FFB300',
  onAccent: '#212121',
};

export const light = {
  dark: false,
  colors: {
    ...fills,
    primary: '#1565C0',
    bar: '#1565C0',
    background: '#F5F5F5',
    surface: '#FFFFFF',
    key: '#EEEEEE',
    text: '#212121',
    muted: '#616161',
    divider: '#E0E0E0',
    border: '#BDBDBD',
    fieldBorder: '#8A8A8A',
    backdrop: 'rgba(0, 0, 0, 0.5)',
  },
  tones: {
    neutral: lightTone('#616161', '#EEEEEE'),
    info: lightTone('#1565C0', '#E3F2FD'),
    success: lightTone('#2B762F', '#E8F5E9'),
    warning: lightTone('#6D5200', '#FFF3CD'),
    danger: lightTone('#B00020', '#FFEBEE'),
    due: lightTone('#9A5200', '#FFF3E0'),
    refund: lightTone('#00697A', '#E0F7FA'),
    attention: lightTone('#6A1B9A', '#F3E5F5'),
  } satisfies Record<Tone, ToneColors>,
};
export type Theme = typeof light;

export const dark: Theme = {
  dark: true,
  colors: {
    ...fills,
    primary: '#90CAF9',
    bar: '#0D3C75',
    background: '#121212',
    surface: '#1E1E1E',
    key: '#2C2C2C',
    text: '#F5F5F5',
    muted: '#B0B0B0',
    divider: '#333333',
    border: '#555555',
    fieldBorder: '#808080',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    neutral: darkTone('#B0B0B0', '#2C2C2C'),
    info: darkTone('#90CAF9', '#12293F'),
    success: darkTone('#81C784', '#17301A'),
    warning: darkTone('#FFD54F', '#382E0C'),
    danger: darkTone('#F29AA7', '#3D171D'),
    due: darkTone('#FFB74D', '#3A2710'),
    refund: darkTone('#4DD0E1', '#0E3036'),
    attention: darkTone('#CE93D8', '#301B38'),
  },
};
