import sharp from 'sharp';

const GAP = 24;
const SHEET_WIDTH = 2100;
const MAX_ROW_COUNT = 2;
const BACKGROUND = '#c9cad0';

/** Writes the images at `paths`, each scaled to `width`, side by side into `<outputPrefix>-1.png` and onwards. */
export async function writeContactSheets(
  paths: string[],
  width: number,
  outputPrefix: string,
): Promise<void> {
  const columnCount = Math.max(2, Math.floor(SHEET_WIDTH / (width + GAP)));
  const sheetImageCount = columnCount * MAX_ROW_COUNT;

  for (let startIndex = 0; startIndex < paths.length; startIndex += sheetImageCount) {
    const sheetPaths = paths.slice(startIndex, startIndex + sheetImageCount);
    const images = await Promise.all(sheetPaths.map(path => sharp(path).resize(width).toBuffer()));
    const join = {
      across: Math.min(columnCount, images.length),
      shim: GAP,
      background: BACKGROUND,
    };
    // sharp joins two images or more.
    const sheet = images.length > 1 ? sharp(images, { join }) : sharp(images[0]);
    await sheet.png().toFile(`${outputPrefix}-${startIndex / sheetImageCount + 1}.png`);
  }
}
