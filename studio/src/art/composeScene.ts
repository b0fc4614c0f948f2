import { NAMESPACE, type Element } from '@xmldom/xmldom';
import { clamp, invariant } from 'es-toolkit';
import { poseDrawing } from './drawing.ts';
import { STAGE, type CastMember, type Figure, type Scene } from './scene.ts';
import { descendantsOf, markedWith, serializeSvg } from './svg.ts';

const FRONT_LAYERS = ['glow', 'foreground'];
const CANVAS_ATTRIBUTES = ['id', 'viewBox', 'width', 'height', 'xmlns'];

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

/** Keeps what the children inherit, such as a stroke-linecap set once for the whole file. */
function emptyGroupLike(element: Element): Element {
  invariant(element.ownerDocument, 'A parsed element belongs to a document.');
  const group = element.ownerDocument.createElementNS(NAMESPACE.SVG, 'g');
  for (const { name, value } of element.attributes) {
    if (!CANVAS_ATTRIBUTES.includes(name)) group.setAttribute(name, value);
  }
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
