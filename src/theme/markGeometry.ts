/** The mark, a ring around a `>_` prompt, on a 100 × 100 canvas. The app icons are generated from it. */
export const MARK_RING = { radius: 46, strokeWidth: 8 };
export const MARK_PROMPT = { path: 'M33 39 46 50 33 61M53 62H68', strokeWidth: 5.5 };
