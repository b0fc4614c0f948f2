import type { Element } from '@xmldom/xmldom';
import { memoize } from 'es-toolkit';
import {
  applyToPoint,
  compose,
  fromDefinition,
  fromTransformAttribute,
  identity,
  type Matrix,
} from 'transformation-matrix';
import {
  parseCondition,
  selfMotionOf,
  setDisplay,
  type Condition,
  type Drawing,
  type SelfMotion,
} from './drawing.ts';
import type { Point } from './scene.ts';
import {
  childrenOf,
  descendantsOf,
  emptyGroupLike,
  markedWith,
  numbersIn,
  parseSvg,
  serializeSvg,
} from './svg.ts';

const MARKS = ['data-part', 'data-when', 'data-eyes', 'data-mouth', 'data-layer'];
const UNDRAWN = [
  'defs',
  'clipPath',
  'linearGradient',
  'radialGradient',
  'title',
  'desc',
  'metadata',
];

export interface Part {
  name: string;
  /** In the coordinates of the whole drawing. */
  pivot: Point;
  /** -1 inside a mirrored group, where a turn goes the other way. */
  direction: number;
  selfMotion: SelfMotion | undefined;
}

/** The groups of a drawing that can move or change. All else is SVG markup. */
export interface RigGroup {
  /** Puts markup inside the group, turned by some degrees if the group is a part. */
  wrap: (markup: string, turn?: number) => string;
  part: Part | null;
  when: Condition | null;
  eyes: string | null;
  mouth: string | null;
  layer: string | null;
  children: (RigGroup | string)[];
}

export interface Rig {
  root: RigGroup;
  /** The gradients and clips that some markup of the drawing refers to. */
  definitionsFor: (markup: string) => string;
}

// Weak, because a large library reads its drawings again for each batch of stories.
const rigs = new WeakMap<Drawing, Rig>();

export function rigOf(drawing: Drawing): Rig {
  const rig = rigs.get(drawing) ?? parseRig(drawing);
  rigs.set(drawing, rig);
  return rig;
}

function parseRig(drawing: Drawing): Rig {
  const svg = parseSvg(drawing.source);
  const elements = new Map(
    markedWith(descendantsOf(svg), 'id').map(([element, id]) => [id, element]),
  );
  const definitionOf = memoize((id: string) => {
    const element = elements.get(id);
    return element ? serializeSvg(element) : '';
  });
  return {
    root: groupOf(svg, identity()),
    definitionsFor(markup) {
      const ids = new Set(referencesIn(markup));
      // A gradient may refer to another. The loop also visits the ids that it adds.
      for (const id of ids) for (const other of referencesIn(definitionOf(id))) ids.add(other);
      return `<defs>${[...ids].map(definitionOf).join('')}</defs>`;
    },
  };
}

function referencesIn(markup: string): string[] {
  return markup.match(/(?<=url\(\s*(?:'|&quot;)?#|href="#)[^\s'"&)]+/g) ?? [];
}

function groupOf(element: Element, outer: Matrix): RigGroup {
  const transform = element.getAttribute('transform')?.trim();
  const matrix = transform
    ? compose(outer, ...fromDefinition(fromTransformAttribute(transform)))
    : outer;
  const condition = element.getAttribute('data-when');
  if (isMarked(element)) setDisplay(element, 'inline');
  return {
    part: partOf(element, matrix),
    when: condition ? parseCondition(condition) : null,
    eyes: element.getAttribute('data-eyes'),
    mouth: element.getAttribute('data-mouth'),
    layer: element.getAttribute('data-layer'),
    wrap: wrapperOf(element),
    children: isGroup(element) ? contentsOf(element, matrix) : [untransformed(element)],
  };
}

function contentsOf(group: Element, matrix: Matrix): RigGroup['children'] {
  return childrenOf(group)
    .filter(({ tagName }) => !UNDRAWN.includes(tagName))
    .map((child) =>
      [child, ...descendantsOf(child)].some(isMarked)
        ? groupOf(child, matrix)
        : serializeSvg(child),
    );
}

function partOf(element: Element, matrix: Matrix): Part | null {
  const name = element.getAttribute('data-part');
  const pivot = element.getAttribute('data-pivot');
  if (!name || !pivot) return null;
  const [x = 0, y = 0] = numbersIn(pivot);
  return {
    name,
    pivot: applyToPoint(matrix, [x, y]),
    direction: Math.sign(matrix.a * matrix.d - matrix.b * matrix.c),
    selfMotion: selfMotionOf(element),
  };
}

function wrapperOf(element: Element): RigGroup['wrap'] {
  const transform = element.getAttribute('transform') ?? '';
  const pivot = element.getAttribute('data-pivot');
  const opening = isGroup(element)
    ? untransformed(emptyGroupLike(element)).replace(/\/>$/, '')
    : '<g';
  return (markup, turn) => {
    const turned = turn ? `${transform} rotate(${turn} ${pivot})` : transform;
    return `${opening} transform="${turned}">${markup}</g>`;
  };
}

function untransformed(element: Element): string {
  const copy = element.cloneNode(true) as Element;
  copy.removeAttribute('transform');
  return serializeSvg(copy);
}

function isGroup({ tagName }: Element): boolean {
  return tagName === 'g' || tagName === 'svg';
}

function isMarked(element: Element): boolean {
  return MARKS.some((mark) => element.hasAttribute(mark));
}
