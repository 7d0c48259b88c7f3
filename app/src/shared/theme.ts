const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Each tone has a hue for icons, a tint for boxes and a colour for small text. */
const tones = {
  ink: { hue: '#1D1A49', tint: '#F1F0F9', text: '#1D1A49' },
  quiet: { hue: '#8684A8', tint: '#F1F0F9', text: '#636187' },
  accent: { hue: '#238EEB', tint: '#E5F1FD', text: '#0F69BA' },
  violet: { hue: '#8453D4', tint: '#F0EAFA', text: '#6C3BBD' },
  success: { hue: '#5C9900', tint: '#EEF7E0', text: '#3F6B00' },
  warning: { hue: '#E57300', tint: '#FFF0E0', text: '#9A4B00' },
  danger: { hue: '#F52121', tint: '#FEE9E9', text: '#C81414' },
  inverse: { hue: '#FFFFFF', tint: '#FFFFFF2E', text: '#FFFFFF' },
};
export type Tone = keyof typeof tones;

export const theme = {
  tones,
  colors: {
    page: '#F7F6FB',
    card: '#FFFFFF',
    field: '#F1F0F9',
    fill: '#E8E7F2',
    focus: '#38A3FF',
    clear: 'transparent',
  },
  gradients: {
    primary: ['#8453D4', '#1C74C4', '#8453D4'],
    backdrop: ['#7A3FD8', '#4DACFF'],
  },
  type: {
    title: { font: fonts.bold, size: 24, line: 30 },
    header: { font: fonts.semiBold, size: 18, line: 24 },
    row: { font: fonts.medium, size: 16, line: 22 },
    input: { font: fonts.regular, size: 16, line: 22 },
    body: { font: fonts.regular, size: 14, line: 20 },
    label: { font: fonts.medium, size: 14, line: 20 },
    button: { font: fonts.semiBold, size: 14, line: 20 },
    subtitle: { font: fonts.regular, size: 13, line: 18 },
    caption: { font: fonts.medium, size: 12, line: 16 },
  },
  space: { tiny: 4, small: 8, edge: 12, section: 16, card: 20 },
  radius: { card: 28, control: 24 },
  size: { target: 44, control: 48, row: 72, icon: 24, contentWidth: 640 },
  /** Beyond double size, the header and footer would leave no room between them. */
  largestTextScale: 2,
  fadeMs: 180,
} as const;

export type TextVariant = keyof typeof theme.type;
