import assert from 'node:assert/strict';
import { test } from 'node:test';
import { svg } from '../../test/fixtureFiles.ts';
import { parseDrawing } from './drawing.ts';

for (const pivot of ['', '40', '40px -310px']) {
  test(`the pivot "${pivot}" is refused on its line`, () => {
    const source = svg(`<g data-part="head" data-pivot="${pivot}"/>`);
    assert.throws(() => parseDrawing(source), { line: 2, message: /pivot of "head"/ });
  });
}
