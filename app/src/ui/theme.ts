import { createContext, use } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

const light = {
  ground: '#F1F2F3',
  surface: '#FFFFFF',
  pressed: '#E4E6E9',
  line: '#DCDFE3',
  outline: '#80868F',
  scrim: '#14161A99',
  band: '#24282D',
  bandPressed: '#3A4047',
  onBand: '#FFFFFF',
  onBandMuted: '#BCC2CA',
  fill: '#FF7A1A',
  onFill: '#1A1C1F',
  plain: '#1A1C1F',
  plainWash: '#E9EBED',
  muted: '#585F68',
  mutedWash: '#E9EBED',
  accent: '#A34200',
  accentWash: '#FFEBDB',
  good: '#17663A',
  goodWash: '#DFF2E6',
  warn: '#755400',
  warnWash: '#FCF0C8',
  bad: '#B81C2B',
  badWash: '#FDE6E8',
  info: '#1F57A3',
  infoWash: '#E2ECFA',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#131517',
  surface: '#1E2124',
  pressed: '#2E3237',
  line: '#32363C',
  outline: '#7C838C',
  scrim: '#000000B3',
  band: '#282C31',
  bandPressed: '#3A4047',
  onBand: '#FFFFFF',
  onBandMuted: '#BCC2CA',
  fill: '#FF8A33',
  onFill: '#1A1C1F',
  plain: '#F0F1F3',
  plainWash: '#2E3237',
  muted: '#A9B0B9',
  mutedWash: '#2E3237',
  accent: '#FFA463',
  accentWash: '#40270F',
  good: '#74D39A',
  goodWash: '#173423',
  warn: '#EBC65B',
  warnWash: '#3A3010',
  bad: '#FF929B',
  badWash: '#451B20',
  info: '#93BCF7',
  infoWash: '#192C47',
};

/** What a colour means. Each tone has an ink, `colors[tone]`, and a ground for it, `colors[`${tone}Wash`]`. */
export type Tone = 'plain' | 'muted' | 'accent' | 'good' | 'warn' | 'bad' | 'info';
export type Ink = Tone | 'fill' | 'onFill' | 'onBand' | 'onBandMuted' | 'surface';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type Space = keyof typeof space;

export const RADIUS = 3;
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** The widest that a column of content grows. */
export const COLUMN = 760;
const WIDE = 900;
/** A 360 px window reaches this at a font scale of about 1.4. */
const MIN_UNSCALED_WIDTH = 260;

export const type = {
  stamp: { fontSize: 56, fontWeight: '700', fontVariant: ['tabular-nums'] },
  figure: { fontSize: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 19, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15 },
  small: { fontSize: 13 },
  tag: { fontSize: 12, fontWeight: '600' },
  label: { fontSize: 12, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const palettes = { light, dark };
export const ColorsContext = createContext(light);
export const useColors = (): Colors => use(ColorsContext);

/** True at a desk: the tabs are a sidebar, sheets are dialogs, and tables have room. */
export const useWide = (): boolean => useWindowDimensions().width >= WIDE;

/** True when the font scale leaves too little width for text and its controls to share a row. */
export function useLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
