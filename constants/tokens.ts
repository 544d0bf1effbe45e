import type { TextStyle } from 'react-native';

import type { PhaseFilter } from '@/domain/phases';

export const color = {
  brand: '#3A78B5',
  /** Also for brand-coloured text, which needs the contrast. */
  brandDark: '#295E94',
  brandTint: '#DCEEFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  greyFill: '#F1F5F9',
  border: '#E2E8F0',
  outline: '#CBD5E1',
  textStrong: '#0F172A',
  text: '#1E293B',
  secondary: '#64748B',
  secondaryOnGrey: '#475569',
  onFill: '#FFFFFF',
  danger: '#DC2626',
  dangerDark: '#B91C1C',
  dangerTint: '#FEF2F2',
  caution: '#92400E',
  cautionMark: '#F59E0B',
  cautionTint: '#FEF3C7',
  success: '#047857',
  successTint: '#D1FAE5',
  scrim: 'rgba(15, 23, 42, 0.45)',
  clear: 'transparent',
} as const;

export const phaseLook = {
  all: { chart: color.brand, tint: color.brandTint, text: color.brandDark, icon: 'layers' },
  research: { chart: '#7C3AED', tint: '#EDE9FE', text: '#5B21B6', icon: 'search' },
  outlining: { chart: '#D97706', tint: '#FEF3C7', text: '#B45309', icon: 'list' },
  writing: { chart: color.brand, tint: color.brandTint, text: color.brandDark, icon: 'create' },
  editing: { chart: '#059669', tint: '#D1FAE5', text: '#047857', icon: 'cut' },
} as const satisfies Record<PhaseFilter, object>;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { chip: 8, field: 12, tile: 16, card: 20, bar: 24, round: 999 } as const;
export const line = { thin: 1, medium: 2, thick: 3, heavy: 4 } as const;
export const opacity = { pressed: 0.65, disabled: 0.45 } as const;

export const size = {
  /** The height of a progress bar. */
  track: 8,
  /** The height of a switch in a browser. */
  toggle: 24,
  /** The height of the tint behind the current tab's icon. */
  tabPill: 32,
  target: 44,
  control: 48,
  /** The round middle tab. */
  raisedTab: 56,
  badge: 64,
  logo: 72,
  /** The height of a field with several lines. */
  textArea: 112,
  /** The ring around the timer's clock. */
  ring: 208,
  /** The widest that a dialog, a notice or a lone card gets. */
  narrow: 380,
  form: 560,
  content: 720,
} as const;

export const shadow = {
  card: '0 2px 8px rgba(30, 41, 59, 0.06)',
  bar: '0 -4px 16px rgba(30, 41, 59, 0.07)',
  raised: '0 6px 12px rgba(58, 120, 181, 0.3)',
} as const;

export const font = {
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
} as const;

export const typeScale = {
  clock: { fontFamily: font.heavy, fontSize: 64, letterSpacing: -2, color: color.textStrong },
  ringClock: { fontFamily: font.heavy, fontSize: 50, letterSpacing: -2, color: color.textStrong },
  ringClockWithHours: { fontFamily: font.heavy, fontSize: 40, letterSpacing: -1, color: color.textStrong },
  leadNumber: {
    fontFamily: font.heavy,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
    color: color.textStrong,
  },
  largeNumber: {
    fontFamily: font.heavy,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    color: color.textStrong,
  },
  title: { fontFamily: font.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3, color: color.text },
  heading: { fontFamily: font.bold, fontSize: 16, lineHeight: 22, color: color.text },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20, color: color.text },
  body: { fontFamily: font.medium, fontSize: 15, lineHeight: 22, color: color.text },
  input: { fontFamily: font.medium, fontSize: 16, color: color.text },
  small: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18, color: color.text },
  caption: { fontFamily: font.medium, fontSize: 12, lineHeight: 17, color: color.secondary },
  tag: { fontFamily: font.semibold, fontSize: 11, lineHeight: 15, color: color.secondary },
  label: {
    fontFamily: font.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
    color: color.secondary,
  },
} as const satisfies Record<string, TextStyle>;
