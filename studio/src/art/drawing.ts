import type { Box } from '@story/core';
import { STAGE } from '@story/core/magic';
import type { Element } from '@xmldom/xmldom';
import { union, uniq } from 'es-toolkit';
import { hashOf } from '../hash.ts';
import { unknown } from '../library/problems.ts';
import { descendantsOf, markedWith, numbersIn, parseSvg, SvgError } from './svg.ts';

const SELF_MOTIONS = ['sway', 'flicker', 'twinkle', 'drift', 'flap', 'pour'] as const;
export type SelfMotion = (typeof SELF_MOTIONS)[number];

const KNOWN_VALUES: Record<string, readonly string[]> = {
  motion: SELF_MOTIONS,
  layer: ['sky', 'distance', 'setting', 'glow', 'foreground'],
  eyes: ['open', 'blink'],
  mouth: ['rest', 'talk'],
};

export interface Condition {
  variant: string;
  values: string[];
}

export interface Drawing {
  source: string;
  sourceHash: string;
  viewBox: Box;
  /** The parts that have a pivot to turn about. */
  parts: string[];
  /** Each variant's values. The first applies where a scene says nothing. */
  variants: Map<string, string[]>;
}

export interface Pose {
  show: Record<string, string>;
  turn: Record<string, number>;
}

export function parseDrawing(source: string): Drawing {
  const root = parseSvg(source);
  const elements = descendantsOf(root);
  checkMarks(elements);
  checkPivots(elements);
  const variants = new Map<string, string[]>();
  for (const [, condition] of markedWith(elements, 'data-when')) {
    const { variant, values } = parseCondition(condition);
    variants.set(variant, union(variants.get(variant) ?? [], values));
  }
  const parts = uniq(partsAmong(elements).map(([, part]) => part));
  return { source, sourceHash: hashOf(source), viewBox: viewBoxOf(root), variants, parts };
}

export function selfMotionOf(part: Element): SelfMotion | undefined {
  return SELF_MOTIONS.find((motion) => motion === part.getAttribute('data-motion'));
}

function checkMarks(elements: Element[]): void {
  for (const [mark, known] of Object.entries(KNOWN_VALUES)) {
    for (const [element, value] of markedWith(elements, `data-${mark}`)) {
      if (!known.includes(value))
        throw new SvgError(unknown(mark, value, known), element.lineNumber);
    }
  }
}

function checkPivots(elements: Element[]): void {
  for (const [part, name] of partsAmong(elements)) {
    const pivot = numbersIn(part.getAttribute('data-pivot') ?? '');
    if (pivot.length !== 2 || !pivot.every(Number.isFinite)) {
      throw new SvgError(`Write the pivot of "${name}" as two numbers: "x y".`, part.lineNumber);
    }
  }
}

function viewBoxOf(root: Element): Box {
  const numbers = numbersIn(root.getAttribute('viewBox') ?? '');
  const [left = 0, top = 0, width = STAGE.width, height = STAGE.height] = numbers;
  return { left, top, width, height };
}

/** A fresh copy of the drawing with its variants chosen, its eyes open and its parts turned. */
export function poseDrawing(drawing: Drawing, { show, turn }: Pose): Element {
  const root = parseSvg(drawing.source);
  const elements = descendantsOf(root);
  for (const [element, condition] of markedWith(elements, 'data-when')) {
    const { variant, values } = parseCondition(condition);
    const shown = show[variant] ?? drawing.variants.get(variant)?.[0];
    setDisplay(element, values.some((value) => value === shown) ? 'inline' : 'none');
  }
  for (const [element, eyes] of markedWith(elements, 'data-eyes')) {
    if (eyes === 'blink') setDisplay(element, 'none');
  }
  for (const [element, mouth] of markedWith(elements, 'data-mouth')) {
    if (mouth === 'talk') setDisplay(element, 'none');
  }
  for (const [element, part] of partsAmong(elements)) {
    const degrees = turn[part];
    if (degrees) turnPart(element, degrees);
  }
  return root;
}

function partsAmong(elements: Element[]): [Element, string][] {
  return markedWith(elements, 'data-part').filter(([part]) => part.hasAttribute('data-pivot'));
}

export function parseCondition(condition: string): Condition {
  const [variant = '', ...values] = condition.trim().split(/[:\s]+/);
  return { variant, values };
}

// A style wins over however the artist hid the group while drawing, and a hidden group's gradients
// stay in reach of the others.
export function setDisplay(element: Element, display: 'inline' | 'none'): void {
  element.setAttribute('style', `${element.getAttribute('style') ?? ''};display:${display}`);
}

function turnPart(part: Element, degrees: number): void {
  const rotation = `rotate(${degrees} ${part.getAttribute('data-pivot')})`;
  part.setAttribute('transform', `${part.getAttribute('transform') ?? ''} ${rotation}`.trim());
}
