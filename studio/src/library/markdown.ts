import type { Place, Problems } from './problems.ts';
import { readTextFile } from './textFile.ts';
import { tidyText } from './wordings.ts';

const TITLE_MARK = /^#(?!#)\s*/;
export const PAGE_MARK = '##';
export const MISSING_LINE_MARK = '-';
export const PAGE_RULE = `Begin each page with "${PAGE_MARK}" alone on its line.`;

/** A line of the file that is not blank. */
export interface Row {
  text: string;
  place: Place;
}

/** A story's title, and the rows below it. */
export function readMarkdown(file: string, problems: Problems): { title: Row; rows: Row[] } | null {
  const markdown = readTextFile(file, problems);
  if (markdown === null) return null;
  const [heading, ...rows] = markdown.split('\n').flatMap((row, index) => {
    const text = tidyText(row);
    return text ? { text, place: { file, line: index + 1 } } : [];
  });
  if (!heading || !TITLE_MARK.test(heading.text)) {
    problems.add(heading?.place ?? { file, line: 1 }, 'Begin with the title, as "# Title".');
    return null;
  }
  return { title: { ...heading, text: heading.text.replace(TITLE_MARK, '') }, rows };
}
