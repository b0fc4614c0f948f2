import type { Avatar, Language, ProgressRecord, StoryContent, StorySummary } from '@story/core';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** The schema that the migrations build, with its names in camel case. */
export interface Tables {
  accounts: AccountsTable;
  signInCodes: SignInCodesTable;
  devices: DevicesTable;
  children: ChildrenTable;
  progressRecords: ProgressRecordsTable;
  stories: StoriesTable;
}

interface AccountsTable {
  id: Generated<string>;
  email: string;
  createdAt: Date;
  /** The number of the newest change to the family's progress. */
  lastChangeNumber: Generated<number>;
}

/** One row for each address that lately asked for a code: its newest code and its limits. */
interface SignInCodesTable {
  email: string;
  /** Set at sign-in, so that deleting the account deletes this row too. */
  accountId: string | null;
  /** Null until a code has been mailed, and again once it is used. */
  codeHash: string | null;
  expiresAt: Date;
  wrongTries: Generated<number>;
  sendTimes: Generated<Date[]>;
  failureTimes: Generated<Date[]>;
  requestedAt: Date;
}

/** One row for each phone that is signed in. */
interface DevicesTable {
  id: Generated<string>;
  accountId: string;
  tokenHash: string;
  previousTokenHash: string | null;
  expiresAt: Date;
}

interface ChildrenTable {
  id: string;
  accountId: string;
  creationOrder: GeneratedAlways<string>;
  name: string;
  birthYear: number;
  avatar: Avatar;
  primaryLanguage: Language;
  secondLanguage: Language | null;
}

interface ProgressRecordsTable {
  /** Core's `recordKey`, which begins with the child's id. */
  key: string;
  accountId: string;
  childId: string;
  changeNumber: number;
  record: JSONColumnType<ProgressRecord>;
}

interface StoriesTable {
  id: string;
  revision: string;
  publishedOn: string;
  summary: JSONColumnType<StorySummary>;
  content: JSONColumnType<StoryContent>;
}
