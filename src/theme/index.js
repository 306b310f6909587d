export const colors = {
  accent: '#336699',
  accentTint: '#EBF0F5',
  onAccent: '#FFFFFF',
  page: '#F4F6F9',
  card: '#FFFFFF',
  divider: '#EEEEEE',
  border: '#D0D5DD',
  inputOutline: '#858D9B',
  track: '#E9ECF1',
  text: '#191717',
  secondaryText: '#666666',
  danger: '#B91C1C',
  star: '#B45309',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

/** Text and fill of badges and banners. Each pair passes WCAG AA. */
export const tones = {
  green: { text: '#166534', fill: '#DCFCE7' },
  amber: { text: '#92400E', fill: '#FEF3C7' },
  red: { text: '#B91C1C', fill: '#FEE2E2' },
  blue: { text: '#1D4ED8', fill: '#DBEAFE' },
  neutral: { text: '#374151', fill: '#F3F4F6' },
};

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

export const typography = {
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondary: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.secondaryText,
  },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

export const MIN_TOUCH_SIZE = 44;
