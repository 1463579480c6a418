import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import escapeHtml from 'escape-html';

const SHEET_COLUMN_COUNT = 4;

const STYLE = `
  body { margin: 0; background: #d5d9d4; color: #15201f; font: 14px sans-serif; }
  h2 { margin: 24px 12px 0; }
  section { display: flex; flex-wrap: wrap; gap: 12px; width: fit-content; padding: 12px; }
  figure { width: min-content; margin: 0; }
  figcaption { margin-top: 4px; }
  img { display: block; border-radius: 24px; }
  .regular { width: 390px; }
  .small { width: 320px; }`;

function groupCaptures(captures, getKey) {
  const groups = new Map();
  for (const capture of captures) {
    const key = getKey(capture);
    groups.set(key, [...(groups.get(key) ?? []), capture]);
  }
  return groups;
}

function renderPage(body) {
  return `<!doctype html><meta charset="utf-8"><title>Pitcart screens</title><style>${STYLE}</style>${body}`;
}

function renderFigure({ screen, role, size, theme }, imageUrl) {
  const caption = escapeHtml(`${screen.name} · ${screen.state} · ${role} · ${theme}`);
  return `<figure><img class="${size}" src="${imageUrl}" alt=""><figcaption>${caption}</figcaption></figure>`;
}

/** Writes index.html, with a section for each screen and state, and resolves to its path. */
export async function writeIndexPage(captures, outputDirectory) {
  const groups = groupCaptures(captures, ({ screen }) => `${screen.name} · ${screen.state}`);
  const sections = [...groups].map(([title, group]) => {
    const figures = group.map((capture) => renderFigure(capture, capture.imagePath));
    return `<h2>${escapeHtml(title)}</h2><section>${figures.join('')}</section>`;
  });
  const indexPath = path.resolve(outputDirectory, 'index.html');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(indexPath, renderPage(sections.join('\n')));
  return indexPath;
}

async function renderSheet(captures, outputDirectory) {
  const figures = await Promise.all(
    captures.map(async (capture) => {
      const imageBase64 = await readFile(path.join(outputDirectory, capture.imagePath), 'base64');
      return renderFigure(capture, `data:image/png;base64,${imageBase64}`);
    }),
  );
  return renderPage(`<section>${figures.join('')}</section>`);
}

/** Writes PNGs of several screens side by side for each area, role, size and theme. Resolves to their paths. */
export async function writeContactSheets(browser, captures, outputDirectory) {
  const page = await browser.newPage({ viewport: { width: 1700, height: 950 } });
  const groups = groupCaptures(captures, ({ screen, role, size, theme }) =>
    [screen.area, role, size, theme].join('-'),
  );
  const sheetPaths = [];
  for (const [groupName, group] of groups) {
    for (let sheetNumber = 1; group.length > 0; sheetNumber += 1) {
      const sheetPath = path.resolve(outputDirectory, 'sheets', `${groupName}-${sheetNumber}.png`);
      await page.setContent(
        await renderSheet(group.splice(0, SHEET_COLUMN_COUNT), outputDirectory),
      );
      await page.locator('section').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
