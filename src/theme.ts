import { StyleSheet } from 'react-native';

export const palette = {
  background: '#000000',
  sheet: '#191919',
  card: '#303030',
  divider: '#4A4A4A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  avatar: '#003F89',
  text: '#FFFFFF',
  mutedText: '#B4B4B4',
  /** Text and icons on an `accent`, `success`, `warning` or `error` fill. */
  textOnFill: '#000000',
  primary: '#B12020',
  screenTitle: '#E04444',
  sectionTitle: '#FF6B6B',
  error: '#FF6B6B',
  accent: '#62D0F5',
  success: '#5FD38D',
  warning: '#F5C04A',
} as const;

/** iOS resolves a font by PostScript name and Android by file name, so the two are kept equal. */
export const typefaces = {
  headline: 'PlayfairDisplay-ExtraBold',
  serifBold: 'EBGaramond-Bold',
  serif: 'EBGaramond-Medium',
  sans: 'Roboto-Regular',
  sansBold: 'Roboto-Bold',
} as const;

export const spacing = { tight: 4, gap: 8, inset: 12, page: 16, section: 24 } as const;

export const radii = { card: 6, pill: 15, search: 25 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Limits the scaling of text that is already large, so that it cannot fill a small screen. */
export const MAX_HEADLINE_SCALE = 1.4;

const mutedBody = { fontFamily: typefaces.sans, fontSize: 15, color: palette.mutedText };
const detail = { ...mutedBody, fontSize: 13 };

export const textPresets = StyleSheet.create({
  screenTitle: { fontFamily: typefaces.headline, fontSize: 32, color: palette.screenTitle },
  pushedScreenTitle: { fontFamily: typefaces.headline, fontSize: 24, color: palette.screenTitle },
  sectionTitle: { fontFamily: typefaces.serifBold, fontSize: 22, color: palette.sectionTitle },
  cardTitle: { fontFamily: typefaces.serifBold, fontSize: 20, color: palette.text },
  messageTitle: {
    fontFamily: typefaces.serifBold,
    fontSize: 26,
    color: palette.text,
    textAlign: 'center',
  },
  fieldLabel: { fontFamily: typefaces.serif, fontSize: 16, color: palette.mutedText },
  input: { fontFamily: typefaces.sans, fontSize: 18, color: palette.text },
  body: { fontFamily: typefaces.sans, fontSize: 15, color: palette.text },
  bodyBold: { fontFamily: typefaces.sansBold, fontSize: 15, color: palette.text },
  mutedBody,
  message: { ...mutedBody, textAlign: 'center' },
  detail,
  caption: { ...detail, textAlign: 'center' },
  error: { fontFamily: typefaces.sans, fontSize: 14, color: palette.error },
  amount: { fontFamily: typefaces.sansBold, fontSize: 26, color: palette.text },
  largeAmount: { fontFamily: typefaces.sansBold, fontSize: 48, color: palette.text },
});

export const statePresets = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
