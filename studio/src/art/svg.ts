import { DOMParser, NAMESPACE, ParseError, XMLSerializer, type Element } from '@xmldom/xmldom';
import { invariant } from 'es-toolkit';

const CANVAS_ATTRIBUTES = ['id', 'viewBox', 'width', 'height', 'xmlns'];

export class SvgError extends Error {
  constructor(
    message: string,
    readonly line = 1,
  ) {
    super(message);
  }
}

export function parseSvg(source: string): Element {
  let mistake = '';
  const parser = new DOMParser({
    // Left alone, xmldom guesses its way past a mistake, and something else gets drawn.
    onError: (_level, message) => {
      mistake ||= message;
      throw new Error(message);
    },
  });
  try {
    const root = parser.parseFromString(source, 'image/svg+xml').documentElement;
    if (root?.tagName !== 'svg') throw new SvgError('This is not an SVG file.');
    return root;
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    throw new SvgError(`This is not well-formed SVG: ${mistake}`, error.locator?.lineNumber);
  }
}

export function serializeSvg(element: Element): string {
  return new XMLSerializer().serializeToString(element);
}

export function descendantsOf(root: Element): Element[] {
  return Array.from(root.getElementsByTagName('*'));
}

export function childrenOf(parent: Element): Element[] {
  return Array.from(parent.children);
}

/** Keeps what the children inherit, such as a stroke-linecap set once for the whole file. */
export function emptyGroupLike(element: Element): Element {
  invariant(element.ownerDocument, 'A parsed element belongs to a document.');
  const group = element.ownerDocument.createElementNS(NAMESPACE.SVG, 'g');
  for (const { name, value } of element.attributes) {
    if (!CANVAS_ATTRIBUTES.includes(name)) group.setAttribute(name, value);
  }
  return group;
}

/** Each of the elements that carries the attribute, with its value. */
export function markedWith(elements: Element[], attribute: string): [Element, string][] {
  return elements
    .filter((element) => element.hasAttribute(attribute))
    .map((element) => [element, element.getAttribute(attribute) ?? '']);
}

/** Reads a list such as "0 0 1200 900" or "40, -310". */
export function numbersIn(list: string): number[] {
  return list.match(/[^\s,]+/g)?.map(Number) ?? [];
}
