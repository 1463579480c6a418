import { Resvg } from '@resvg/resvg-js';

const FONT_FILES = [
  'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf',
  'barlow-condensed/800ExtraBold_Italic/BarlowCondensed_800ExtraBold_Italic.ttf',
  'inter/400Regular/Inter_400Regular.ttf',
].map((fontPath) => `node_modules/@expo-google-fonts/${fontPath}`);

/** Renders SVG `content`, drawn in a `width` by `height` coordinate system, to PNG bytes. */
export function renderSvg(content, { width, height, scale = 1 }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
  const options = {
    fitTo: { mode: 'zoom', value: scale },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  };
  return new Resvg(svg, options).render().asPng();
}
