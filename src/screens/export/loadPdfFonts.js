import regular from '../../reports/pdf/fonts/InterPdf_400Regular.ttf';
import strong from '../../reports/pdf/fonts/InterPdf_600SemiBold.ttf';
import { FONT_ASSETS } from '../../theme/fonts.js';
import { FONT_FAMILY } from '../../theme/tokens.js';

const PDF_FONT_ASSETS = {
  regular,
  strong,
  display: FONT_ASSETS[FONT_FAMILY.display],
  wordmark: FONT_ASSETS[FONT_FAMILY.wordmark],
};

/** Resolves to the bytes of each bundled font, by typeface name. */
export async function loadPdfFonts(files) {
  const entries = Object.entries(PDF_FONT_ASSETS).map(async ([name, asset]) => [
    name,
    await files.readAssetBytes(asset),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
