import type {
  AgeBand,
  Avatar,
  Bedtime,
  Film,
  Language,
  LocalDay,
  Plan,
  ProgressRecord,
  Provider,
  PushRegistration,
  StoreName,
  StoryContent,
  StorySummary,
} from '@story/core';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

/** The schema that the migrations build, with its names in camel case. */
export interface Tables {
  accounts: AccountsTable;
  deletions: { accountHash: string; expiresAt: Date };
  signInCodes: SignInCodesTable;
  devices: DevicesTable;
  children: ChildrenTable;
  progressRecords: ProgressRecordsTable;
  consents: ConsentsTable;
  stories: StoriesTable;
  catalogDigests: { day: LocalDay; digest: string };
  dailyPicks: DailyPicksTable;
  subscriptions: SubscriptionsTable;
  clips: ClipsTable;
  recordings: RecordingsTable;
  pageClips: PageClipsTable;
  clientLimits: { addressHash: string; requests: number; expiresAt: Date };
  nonces: { hash: string; expiresAt: Date };
  identities: IdentitiesTable;
  revocations: { provider: Provider; grantToken: string };
  pushTokens: PushTokensTable;
}

interface AccountsTable {
  id: Generated<string>;
  email: string;
  createdAt: Date;
  /** The number of the newest change to the family's progress. */
  lastChangeNumber: Generated<number>;
  timeZone: Generated<string>;
  announcements: Generated<boolean>;
}

/** One row for each address that lately asked for a code: its newest code and its limits. */
interface SignInCodesTable {
  email: string;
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
  /** A parent who travels must not move the daily window of the tablet at home. */
  timeZone: string;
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
  dailyLimitMinutes: number | null;
  bedtime: Bedtime | null;
  growsSecondLanguage: boolean;
  showsLatinSpelling: boolean;
}

interface ProgressRecordsTable {
  /** Core's `recordKey`, which begins with the child's id. */
  key: string;
  accountId: string;
  childId: string;
  changeNumber: number;
  record: JSONColumnType<ProgressRecord>;
}

interface ConsentsTable {
  accountId: string;
  policyVersion: string;
  givenAt: Date;
}

interface StoriesTable {
  id: string;
  revision: string;
  publishedOn: string;
  summary: JSONColumnType<StorySummary>;
  content: JSONColumnType<StoryContent>;
  film: Film | null;
  /** When the announcements first found it published. */
  releasedAt: Date | null;
  isWithdrawn: Generated<boolean>;
  ageBand: GeneratedAlways<AgeBand>;
  isFree: GeneratedAlways<boolean>;
  pageCount: GeneratedAlways<number>;
}

interface DailyPicksTable {
  /** The day at whose 19:00 the window opens. */
  day: LocalDay;
  ageBand: AgeBand;
  storyId: string;
}

interface SubscriptionsTable {
  store: StoreName;
  id: string;
  accountId: string;
  /** What the store looks it up by. */
  reference: string;
  plan: Plan;
  expiresAt: Date;
  willRenew: boolean;
  replaces: string | null;
  /** Taken before the store was asked, so that it orders the answers. */
  lookupNumber: string;
}

/** One row for each uploaded file, whether a recording uses it or not. */
interface ClipsTable {
  accountId: string;
  handle: string;
  size: number;
  durationMs: number;
  uploadedAt: Date;
}

interface RecordingsTable {
  accountId: string;
  id: string;
  name: string;
  storyId: string;
  language: Language;
  createdAt: Date;
}

interface PageClipsTable {
  accountId: string;
  recordingId: string;
  index: number;
  handle: string;
}

interface IdentitiesTable {
  provider: Provider;
  subject: string;
  accountId: string;
  /** What revokes the sign-in at the provider. */
  grantToken: string | null;
}

interface PushTokensTable extends PushRegistration {
  deviceId: string;
  registeredAt: Date;
  announcedAt: Date | null;
}
