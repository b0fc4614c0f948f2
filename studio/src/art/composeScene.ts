import { STAGE } from '@story/core/magic';
import { NAMESPACE, type Element } from '@xmldom/xmldom';
import { clamp } from 'es-toolkit';
import { poseDrawing } from './drawing.ts';
import { FRONT_LAYERS, type CastMember, type Figure, type Scene } from './scene.ts';
import { descendantsOf, emptyGroupLike, markedWith, serializeSvg } from './svg.ts';

export function composeScene(scene: Scene): string {
  const behind = groupOf(scene.backdrop, 'backdrop');
  const inFront = takeFrontLayers(behind);
  const seen = scene.cast.filter(({ hidden }) => !hidden);
  const cast = seen.map((member, index) => {
    const group = groupOf(member, `cast${index}`);
    group.setAttribute('transform', placingOf(member));
    return group;
  });
  const size = `width="${STAGE.width}" height="${STAGE.height}"`;
  return [
    `<svg xmlns="${NAMESPACE.SVG}" ${size} viewBox="${shotOf(scene.camera)}">`,
    ...[behind, ...cast, inFront].map(serializeSvg),
    '</svg>',
  ].join('\n');
}

function groupOf(figure: Figure, idPrefix: string): Element {
  const root = poseDrawing(figure.drawing, figure);
  prefixIds(root, idPrefix);
  const group = emptyGroupLike(root);
  for (const child of Array.from(root.childNodes)) group.appendChild(child);
  return group;
}

/** Two drawings may both call a gradient "fur", and one drawing may be placed twice. */
function prefixIds(root: Element, prefix: string): void {
  for (const element of descendantsOf(root)) {
    for (const { name, localName, value } of element.attributes) {
      if (name === 'id') element.setAttribute(name, `${prefix}-${value}`);
      else if (localName === 'href') element.setAttribute(name, value.replace(/^#/, `#${prefix}-`));
      else element.setAttribute(name, value.replaceAll(/url\(\s*['"]?#/g, `$&${prefix}-`));
    }
  }
}

function takeFrontLayers(backdrop: Element): Element {
  const front = emptyGroupLike(backdrop);
  for (const [element, layer] of markedWith(descendantsOf(backdrop), 'data-layer')) {
    if (FRONT_LAYERS.includes(layer)) front.appendChild(element);
  }
  return front;
}

function placingOf({ at: [x, y], size, flip, tilt }: CastMember): string {
  return `translate(${x} ${y}) scale(${flip ? -size : size} ${size}) rotate(${tilt})`;
}

function shotOf({ at: [x, y], zoom }: Scene['camera']): string {
  const width = STAGE.width / zoom;
  const height = STAGE.height / zoom;
  const left = clamp(x - width / 2, 0, STAGE.width - width);
  const top = clamp(y - height / 2, 0, STAGE.height - height);
  return `${left} ${top} ${width} ${height}`;
}
