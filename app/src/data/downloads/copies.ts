import type { Film, StoryContent } from '@story/core';
import type { Database } from '../../device/databases.ts';
import { deleteValue, readValue, writeValue } from '../savedValues.ts';

/** A downloaded story. It is written last, so a copy that exists has all of its files. */
export interface Copy {
  content: StoryContent;
  film: Film | null;
}

export function readCopy(database: Database, storyId: string): Promise<Copy | null> {
  return readValue(database, `copy/${storyId}`);
}

export function writeCopy(database: Database, copy: Copy): Promise<void> {
  return writeValue(database, `copy/${copy.content.id}`, copy);
}

export function deleteCopy(database: Database, storyId: string): Promise<void> {
  return deleteValue(database, `copy/${storyId}`);
}
