import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS, type ColorName } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

const GENERAL_TEXTS: ColorName[] = [
  'heading',
  'text',
  'secondaryText',
  'mutedText',
  'link',
  'success',
  'attention',
  'danger',
];
const GENERAL_BACKGROUNDS: ColorName[] = [
  'canvas',
  'sidebar',
  'sidebarSelection',
  'surface',
  'mutedSurface',
  'selectedSurface',
  'input',
  'inlineCodeFill',
];
const CODE_TEXTS: ColorName[] = [
  'text',
  'mutedText',
  'success',
  'danger',
  'syntaxKeyword',
  'syntaxString',
  'syntaxNumber',
  'syntaxComment',
  'syntaxTitle',
  'syntaxType',
];
const CODE_BACKGROUNDS: ColorName[] = [
  'canvas',
  'surface',
  'mutedSurface',
  'diffAddedFill',
  'diffRemovedFill',
];

/** Colours that never carry text or lie behind it. */
const DECORATIVE_COLORS: ColorName[] = [
  'border',
  'separator',
  'surfaceSeparator',
  'disabled',
  'backdrop',
];

function combineColors(texts: ColorName[], backgrounds: ColorName[]): [ColorName, ColorName][] {
  return texts.flatMap(text =>
    backgrounds.map((background): [ColorName, ColorName] => [text, background]),
  );
}

const TEXT_ON_BACKGROUND_PAIRS = [
  ...combineColors(GENERAL_TEXTS, GENERAL_BACKGROUNDS),
  ...combineColors(CODE_TEXTS, CODE_BACKGROUNDS),
  ...Object.values(TONE_COLORS).flatMap(({ text, fill }) =>
    combineColors([text, 'text', 'secondaryText', 'mutedText'], [fill]),
  ),
  ...combineColors(['onPrimary'], ['primary']),
  ...combineColors(['onBubble'], ['bubble']),
  ...combineColors(['onCountBadge'], ['countBadge']),
  ...combineColors(['onViewer'], ['viewerBackdrop', 'viewerControl']),
  ...combineColors(['text'], ['skeleton']),
];

/** Relative luminance as WCAG 2 defines it, for a `#rrggbb` colour. */
function getLuminance(color: string): number {
  const getChannel = (startIndex: number) => {
    const value = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the ratios that WCAG publishes', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text has a contrast of 4.5:1 on each of its backgrounds in the %s theme', (_name, colors) => {
  const failingPairs = TEXT_ON_BACKGROUND_PAIRS.map(([text, background]) => ({
    text,
    background,
    ratio: getContrastRatio(colors[text], colors[background]),
  })).filter(({ ratio }) => !(ratio >= MIN_CONTRAST_RATIO));

  expect(failingPairs).toEqual([]);
});

test('every colour is either checked for contrast or declared decorative', () => {
  const listedNames = new Set([...TEXT_ON_BACKGROUND_PAIRS.flat(), ...DECORATIVE_COLORS]);

  expect(listedNames).toEqual(new Set(Object.keys(LIGHT_COLORS)));
});
