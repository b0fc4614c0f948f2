import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { test } from 'node:test';
import { typeStyle } from '@story/app/src/ui/typefaces.ts';
import { LANGUAGES } from '@story/core';
import { kebabCase, memoize, uniq } from 'es-toolkit';
import { openSync } from 'fontkit';

const fontNamed = memoize((name) => {
  const [family, weight] = name.split('_');
  return openSync(
    fileURLToPath(
      import.meta.resolve(`@expo-google-fonts/${kebabCase(family)}/${weight}/${name}.ttf`),
    ),
  );
});

function wordsOfLibraryIn(language) {
  const files = readdirSync('content/stories').map(
    (story) => `content/stories/${story}/${language}.md`,
  );
  return uniq(files.flatMap((file) => readFileSync(file, 'utf8').match(/[\p{L}\p{M}]+/gu)));
}

/** A phone centres the font's own ascent and descent in the line, and cuts off what lies outside. */
function isDrawnWhole(word, kind) {
  const { fontFamily, fontSize, lineHeight } = typeStyle(kind, word);
  const font = fontNamed(fontFamily);
  const { bbox, glyphs } = font.layout(word);
  const spare = ((lineHeight / fontSize) * font.unitsPerEm - (font.ascent - font.descent)) / 2;
  const fits = bbox.maxY <= font.ascent + spare && bbox.minY >= font.descent - spare;
  return fits && glyphs.every(({ id }) => id !== 0);
}

for (const language of LANGUAGES) {
  test(`every word of the library in ${language} has its letters and fits its line`, () => {
    const words = wordsOfLibraryIn(language);

    assert.deepEqual(
      words.filter((word) => !isDrawnWhole(word, 'story') || !isDrawnWhole(word, 'title')),
      [],
    );
  });
}
