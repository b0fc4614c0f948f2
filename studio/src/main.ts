import { resolve } from 'node:path';
import { LANGUAGES, type Language } from '@story/core';
import { Command, Option } from 'commander';
import type * as Editing from './commands/editing.ts';
import type * as Publishing from './commands/publishing.ts';
import { REPOSITORY_LIBRARY } from './paths.ts';
import type { PreviewOptions } from './preview/previewStory.ts';

// Loading a half takes most of a second, so a command loads only its own.
const editing = (): Promise<typeof Editing> => import('./commands/editing.ts');
const publishing = (): Promise<typeof Publishing> => import('./commands/publishing.ts');

const program = new Command('npm run content --')
  .description('Imports, checks, narrates, previews and publishes stories.')
  .option('--library <folder>', 'a library other than content/', fromWhereTyped)
  .configureHelp({ showGlobalOptions: true });

program
  .command('import')
  .description('turn a Global Storybooks story into a draft')
  .argument('<files...>', 'its Markdown files, one for each language')
  .requiredOption('--pictures <folder>', 'its cover and pages, in the order of their names')
  .action(async (files: string[], options: { pictures: string }) =>
    (await editing()).importDraft(
      library(),
      files.map(fromWhereTyped),
      fromWhereTyped(options.pictures),
    ),
  );

program
  .command('check')
  .description('list every problem, with its file and line')
  .argument('[stories...]', 'story ids (default: all)')
  .action(async (ids: string[]) => (await editing()).check(library(), ids));

program
  .command('narrate')
  .description('render the clips that are missing or stale')
  .argument('[stories...]', 'story ids (default: all)')
  .addOption(new Option('--language <codes...>', 'only these languages').choices(LANGUAGES))
  .action(async (ids: string[], options: { language?: Language[] }) =>
    (await editing()).narrate(library(), ids, options.language ?? LANGUAGES),
  );

program
  .command('preview')
  .description("draw a story's cover and pages on one sheet")
  .argument('<story>', 'a story id')
  .option('--page <page>', 'draw one page at full size: its number, or "cover"')
  .option('--film', 'draw frames of the film: a few of every page, or many of one')
  .action(async (id: string, options: PreviewOptions) =>
    (await editing()).preview(library(), id, options),
  );

program
  .command('stats')
  .description('count the stories, quizzes and questions, without the drafts')
  .option('--json', 'print JSON instead of a table')
  .action(async (options: { json?: boolean }) => (await editing()).stats(library(), options));

program
  .command('publish')
  .description('add or correct stories on the server whose settings are in the environment')
  .option('--repair', 'look for every media file, and store any that has been lost')
  .action(async (options: { repair?: boolean }) =>
    (await publishing()).publish(library(), options),
  );

program
  .command('withdraw')
  .description("hide a published story, and keep families' progress and recordings")
  .argument('<story>', 'a story id')
  .action(async (id: string) => (await publishing()).withdraw(id));

program
  .command('reinstate')
  .description('show a withdrawn story again')
  .argument('<story>', 'a story id')
  .action(async (id: string) => (await publishing()).reinstate(id));

program
  .command('bundle')
  .description('write the stories, phrases and art that ship inside the app')
  .action(async () => (await editing()).bundle(library()));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

function library(): string {
  return program.opts<{ library?: string }>().library ?? REPOSITORY_LIBRARY;
}

// npm runs a script in the repository's root, and keeps the editor's own folder in INIT_CWD.
function fromWhereTyped(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
