import { MARK_PROMPT, MARK_RING } from '../../src/theme/markGeometry';

const MARK_SIZE = 100;
const CENTER = MARK_SIZE / 2;

interface MarkImage {
  /** The image's width and height: pixels in an SVG, dp in a vector drawable. */
  size: number;
  /** The mark's share of `size`, from 0 to 1. */
  markFraction: number;
  color: string;
}

/** Vector drawables have no circle element, so the ring is two arcs. */
function formatRingPath(radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  const left = `${CENTER - radius} ${CENTER}`;
  const right = `${CENTER + radius} ${CENTER}`;
  return `M${left}${arc} ${right}${arc} ${left}Z`;
}

const STROKES = [
  { path: formatRingPath(MARK_RING.radius), strokeWidth: MARK_RING.strokeWidth },
  MARK_PROMPT,
];

export function formatMarkSvg({ size, markFraction, color }: MarkImage): string {
  const viewSize = MARK_SIZE / markFraction;
  const origin = CENTER - viewSize / 2;
  const paths = STROKES.map(
    ({ path, strokeWidth }) => `<path d="${path}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="${origin} ${origin} ${viewSize} ${viewSize}"
    fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}

export function formatMarkDrawable({ size, markFraction, color }: MarkImage): string {
  const paths = STROKES.map(
    ({ path, strokeWidth }) => `        <path
            android:pathData="${path}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${strokeWidth}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${MARK_SIZE}"
    android:viewportHeight="${MARK_SIZE}">
    <group
        android:pivotX="${CENTER}"
        android:pivotY="${CENTER}"
        android:scaleX="${markFraction}"
        android:scaleY="${markFraction}">
${paths.join('\n')}
    </group>
</vector>`;
}
