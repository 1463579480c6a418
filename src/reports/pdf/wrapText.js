function splitWord(word, maxWidth, measureText) {
  const wordWidth = measureText(word);
  if (wordWidth <= maxWidth) return [{ text: word, width: wordWidth }];

  const fragments = [];
  for (const character of word) {
    const width = measureText(character);
    const fragment = fragments.at(-1);
    if (fragment && fragment.width + width <= maxWidth) {
      fragment.text += character;
      fragment.width += width;
    } else {
      fragments.push({ text: character, width });
    }
  }
  return fragments;
}

function wrapParagraph(paragraph, maxWidth, measureText) {
  const spaceWidth = measureText(' ');
  const lines = [];
  for (const word of paragraph.split(' ')) {
    const fragments = splitWord(word, maxWidth, measureText);
    const line = lines.at(-1);
    const addedWidth = spaceWidth + fragments[0].width;
    if (line && fragments.length === 1 && line.width + addedWidth <= maxWidth) {
      line.text += ` ${word}`;
      line.width += addedWidth;
    } else {
      lines.push(...fragments);
    }
  }
  return lines;
}

/**
 * Breaks `text` at line feeds and spaces, and inside a word that is wider than `maxWidth`.
 *
 * @returns {{ text: string, width: number }[]}
 */
export function wrapText(text, maxWidth, measureText) {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText));
}
