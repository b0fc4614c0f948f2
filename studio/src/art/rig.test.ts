import assert from 'node:assert/strict';
import { test } from 'node:test';
import { svg } from '../../test/fixtureFiles.ts';
import { parseDrawing } from './drawing.ts';
import { rigOf } from './rig.ts';

for (const paint of ['url(#Dégradé_1)', "url('#Dégradé_1')", 'url(&quot;#Dégradé_1&quot;)']) {
  test(`a piece that is filled with ${paint} takes that gradient along`, () => {
    const { definitionsFor } = rigOf(parseDrawing(svg('<linearGradient id="Dégradé_1"/>')));
    assert.match(definitionsFor(`<circle fill="${paint}"/>`), /id="Dégradé_1"/);
  });
}
