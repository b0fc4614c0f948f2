import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import { after } from 'node:test';
import { invariant, noop, once } from 'es-toolkit';
import { storyIdsIn } from '../src/library/folders.ts';
import { readLibrary } from '../src/library/readLibrary.ts';
import { readScripts } from '../src/library/readScripts.ts';
import { requireVoices } from '../src/library/voices.ts';
import type { Script } from '../src/narration/manifest.ts';
import { renderMissing } from '../src/narration/renderMissing.ts';
import { FILMED_SCENES, SHARED_FILES, STORY_FILES } from './fixtureFiles.ts';
import { textRenderer } from './textRenderer.ts';
import { writeWithFolders } from './writeWithFolders.ts';

const scratch = mkdtempSync(join(tmpdir(), 'studio-'));
after(() => rmSync(scratch, { recursive: true }));

export function scratchFolder(): string {
  return mkdtempSync(scratch + sep);
}

const createOriginal = once(async (): Promise<string> => {
  const library = new FixtureLibrary();
  for (const [path, text] of Object.entries(SHARED_FILES)) library.write(path, text);
  library.addStory('crow');
  await library.narrate();
  return library.folder;
});

/** A library with no problems and one narrated story, "crow", in English and Hindi. */
export async function createLibrary(): Promise<FixtureLibrary> {
  const library = new FixtureLibrary();
  cpSync(await createOriginal(), library.folder, { recursive: true });
  return library;
}

export async function createFilmedLibrary(): Promise<FixtureLibrary> {
  const library = await createLibrary();
  library.write('stories/crow/scenes.yaml', FILMED_SCENES);
  return library;
}

/** What `check` lists after one edit to a library that had no problems. */
export async function problemsAfter(
  path: string,
  old: string | RegExp,
  replacement: string,
): Promise<string[]> {
  const library = await createLibrary();
  library.replace(path, old, replacement);
  return library.problems();
}

class FixtureLibrary {
  readonly folder = scratchFolder();

  addStory(id: string): void {
    for (const [name, text] of Object.entries(STORY_FILES))
      this.write(`stories/${id}/${name}`, text);
  }

  read(path: string): string {
    return readFileSync(join(this.folder, path), 'utf8');
  }

  write(path: string, content: string | Buffer): void {
    writeWithFolders(join(this.folder, path), content);
  }

  replace(path: string, old: string | RegExp, replacement: string): void {
    const text = this.read(path);
    const edited = text.replace(old, replacement);
    invariant(edited !== text, `${path} has no ${String(old)}.`);
    this.write(path, edited);
  }

  remove(path: string): void {
    rmSync(join(this.folder, path), { recursive: true });
  }

  async narrate(scripts?: Script[]): Promise<void> {
    scripts ??= readScripts(this.folder, storyIdsIn(this.folder)).scripts;
    await renderMissing(scripts, requireVoices(this.folder), textRenderer, noop);
  }

  /** What `check` lists, with paths from the library's folder. */
  async problems(ids = storyIdsIn(this.folder)): Promise<string[]> {
    const report = await readLibrary(this.folder, ids).then(
      () => '',
      (error: Error) => error.message,
    );
    const lines = report.replaceAll(this.folder + sep, '').split('\n');
    return lines.filter((line) => line !== '' && !line.startsWith('Found '));
  }
}
