import { readLine } from './readLine';

/** Returns the lines of an analyzed page, each with its `text`. */
export async function readPage(engine, page) {
  const lines = [];
  for (const line of page.isVertical ? [] : page.lines) {
    const { text } = await readLine(engine, page.image, line, 'jpn');
    if (text) lines.push({ ...line, text });
  }
  return lines;
}
