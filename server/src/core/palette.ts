/** The colours of LOOK.md, for pages, emails and PDFs. */
export const PALETTE = {
  ink: '#1D1A49',
  muted: '#636187',
  page: '#F7F6FB',
  field: '#F1F0F9',
  fill: '#E8E7F2',
  accent: '#0F69BA',
  accentTint: '#E9F4FD',
  violet: '#8453D4',
  blue: '#1C74C4',
  warning: '#9A4B00',
  warningTint: '#FFF2E5',
  danger: '#C81414',
} as const;

export const PRODUCT_NAME = 'Drug Test Ordering';
