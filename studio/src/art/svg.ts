import { DOMParser, ParseError, XMLSerializer, type Element } from '@xmldom/xmldom';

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

/** Each of the elements that carries the attribute, with its value. */
export function markedWith(elements: Element[], attribute: string): [Element, string][] {
  return elements
    .filter((element) => element.hasAttribute(attribute))
    .map((element) => [element, element.getAttribute(attribute) ?? '']);
}
