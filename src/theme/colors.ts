export const LIGHT_COLORS = {
  canvas: '#f9fafb',
  sidebar: '#ededef',
  sidebarSelection: '#ffffff',
  surface: '#ffffff',
  mutedSurface: '#f3f4f6',
  selectedSurface: '#e5e5e5',
  input: '#ffffff',
  border: '#e5e7eb',
  separator: '#eceef1',
  surfaceSeparator: '#eceef1',
  skeleton: '#e0e1e5',
  disabled: '#b4b8bf',
  backdrop: 'rgba(0, 0, 0, 0.4)',

  heading: '#0f172a',
  text: '#111827',
  secondaryText: '#374151',
  mutedText: '#5b626e',
  link: '#1d5bd8',

  primary: '#0f172a',
  onPrimary: '#ffffff',
  bubble: '#1c1c1c',
  onBubble: '#f0f0f0',
  countBadge: '#fdc433',
  onCountBadge: '#0f172a',
  viewerBackdrop: '#000000',
  viewerControl: '#2c2c2e',
  onViewer: '#ffffff',

  success: '#0a730a',
  successFill: '#e7f6ec',
  attention: '#7d5e00',
  attentionFill: '#fdf1cc',
  danger: '#b91c1c',
  dangerFill: '#fef2f2',

  inlineCodeFill: '#eceef1',
  diffAddedFill: '#e7f6ec',
  diffRemovedFill: '#fef2f2',
  syntaxKeyword: '#7433dd',
  syntaxString: '#0a730a',
  syntaxNumber: '#a84a08',
  syntaxComment: '#5b626e',
  syntaxTitle: '#1d5bd8',
  syntaxType: '#0e6f85',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: '#101010',
  sidebar: '#070708',
  sidebarSelection: '#232326',
  surface: '#1f1f1f',
  mutedSurface: '#2c2c2e',
  selectedSurface: '#3a3a3c',
  input: '#1c1c1e',
  border: '#37373c',
  separator: '#262628',
  surfaceSeparator: '#2c2c2e',
  skeleton: '#2c2c2e',
  disabled: '#5b5d63',
  backdrop: 'rgba(0, 0, 0, 0.68)',

  heading: '#f9fafb',
  text: '#f3f4f6',
  secondaryText: '#d1d5db',
  mutedText: '#a1a8b4',
  link: '#74b1fb',

  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  bubble: '#34343a',
  onBubble: '#f0f0f0',
  countBadge: '#fdc433',
  onCountBadge: '#0f172a',
  viewerBackdrop: '#000000',
  viewerControl: '#2c2c2e',
  onViewer: '#ffffff',

  success: '#4ade80',
  successFill: '#12301d',
  attention: '#fdc433',
  attentionFill: '#382c0b',
  danger: '#fa8585',
  dangerFill: '#3d1414',

  inlineCodeFill: '#2c2c2e',
  diffAddedFill: '#12301d',
  diffRemovedFill: '#3d1414',
  syntaxKeyword: '#c4b5fd',
  syntaxString: '#4ade80',
  syntaxNumber: '#fdba74',
  syntaxComment: '#a1a8b4',
  syntaxTitle: '#74b1fb',
  syntaxType: '#67e8f9',
};

export type Tone = 'neutral' | 'success' | 'attention' | 'danger';

/** The text colour of each status tone, and the fill that goes behind it. */
export const TONE_COLORS = {
  neutral: { text: 'mutedText', fill: 'mutedSurface' },
  success: { text: 'success', fill: 'successFill' },
  attention: { text: 'attention', fill: 'attentionFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
} as const satisfies Record<Tone, { text: ColorName; fill: ColorName }>;
