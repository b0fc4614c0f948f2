import { uniqBy } from 'es-toolkit';
import { isMap, isNode, LineCounter, parseDocument, type Document } from 'yaml';
import type { z } from 'zod';
import { LIMITS } from './limits.ts';
import { unknown, type Place, type Problems } from './problems.ts';
import { readTextFile } from './textFile.ts';
import { yamlMistakes } from './yamlMistakes.ts';

/** A value in a YAML file that knows its line. Parsed one by one, a bad entry hides no other. */
export interface Entry {
  key: string;
  value: unknown;
  place: Place;
  child: (key: string) => Entry;
  children: () => Entry[];
  /** Null, with the reasons reported, if the value does not fit the schema. */
  parse: <Value>(schema: z.ZodType<Value>) => Value | null;
  report: (message: string) => void;
}

interface Source {
  document: Document;
  placeAt(offset: number): Place;
  problems: Problems;
}

export function readYamlFile(file: string, problems: Problems): Entry | null {
  const text = readTextFile(file, problems);
  if (text === null) return null;
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { lineCounter, merge: true, prettyErrors: false });
  const placeAt = (offset: number): Place => ({
    file,
    line: lineCounter.linePos(offset).line || 1,
  });

  const mistakes = yamlMistakes(text, document);
  // A line's later mistakes follow from its first.
  for (const { offset, message } of uniqBy(mistakes, ({ offset }) => placeAt(offset).line)) {
    problems.add(placeAt(offset), `This is not valid YAML. ${message}.`);
  }
  if (mistakes.length > 0) return null;
  if (!document.contents) {
    problems.add(placeAt(0), 'This file is empty.');
    return null;
  }
  return rootOf({ document, placeAt, problems });
}

function rootOf(source: Source): Entry | null {
  const { repeatsOfAnchor } = LIMITS;
  try {
    // The anchor itself is counted too.
    return entryAt([], source.document.toJS({ maxAliasCount: repeatsOfAnchor + 1 }), source);
  } catch (error) {
    const message =
      error instanceof ReferenceError
        ? `An anchor may be repeated at most ${repeatsOfAnchor} times.`
        : `This is not valid YAML. ${String(error)}.`;
    source.problems.add(source.placeAt(0), message);
    return null;
  }
}

function entryAt(path: string[], value: unknown, source: Source): Entry {
  const fields = new Map<string, unknown>(value instanceof Object ? Object.entries(value) : []);
  const entry: Entry = {
    key: path.at(-1) ?? '',
    value,
    place: source.placeAt(offsetOf(path, source.document)),
    child: (key) => entryAt([...path, key], fields.get(key), source),
    children: () => [...fields.keys()].map(entry.child),
    report: (message) => source.problems.add(entry.place, message),
    parse(schema) {
      const result = schema.safeParse(value);
      if (result.success) return result.data;
      for (const issue of result.error.issues) reportIssue(entry, issue);
      return null;
    },
  };
  return entry;
}

/** Where the path's last key stands, or else the nearest one above it that the file has. */
function offsetOf(path: string[], document: Document): number {
  if (path.length === 0) return 0;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => String(key) === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : offsetOf(parentPath, document);
}

function reportIssue(parsed: Entry, issue: z.core.$ZodIssue): void {
  const entry = issue.path.reduce((parent: Entry, key) => parent.child(String(key)), parsed);
  if (issue.code === 'unrecognized_keys') {
    for (const key of issue.keys) entry.child(key).report(`"${key}" does not belong here.`);
  } else {
    entry.report(describeIssue(entry, issue));
  }
}

function describeIssue({ key, value }: Entry, issue: z.core.$ZodIssue): string {
  const isNamed = /\D/.test(key);
  const subject = isNamed ? `"${key}"` : 'The value here';
  if (value === undefined || value === null) return `${subject} is missing.`;
  if (issue.code === 'invalid_value') return unknown(key, String(value), issue.values.map(String));
  return `${subject} is not valid. ${issue.message}`;
}
