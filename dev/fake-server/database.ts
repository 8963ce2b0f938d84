import type { CandidateTag } from '../../server/src/recommendations/recommendations.rules';
import type { GroupCounts } from '../../server/src/stats/stats.rules';
import type { Demographics, Locale } from '../../server/src/users/users.rules';
import type { Schemas } from '../../src/services/api/types';

export interface VoteRow {
  dilemmaId: string;
  optionId: string | null;
  answeredAt: Date;
}

export interface UserRow extends Demographics {
  id: string;
  email: string | null;
  isCurator: boolean;
  locale: Locale;
  createdAt: Date;
  /** Keyed by dilemma id. */
  votes: Map<string, VoteRow>;
}

interface EmailCodeRow {
  email: string;
  code: string;
  /** The language of the message. */
  locale: Locale;
  createdAt: Date;
  attemptCount: number;
  isUsed: boolean;
}

/** The fields that the curator routes derive, or read from other tables. */
type DerivedField = 'voteCount' | 'missingFields' | 'tags';
export type TitleRow = Omit<Schemas['CuratorTitle'], DerivedField | 'version'>;
export type DilemmaRow = Omit<Schemas['CuratorDilemma'], DerivedField>;

export interface CatalogContent {
  titles?: Schemas['CatalogTitle'][];
  dilemmas?: Schemas['CatalogDilemma'][];
  concepts?: Schemas['Concept'][];
  tags?: CandidateTag[];
}

export type Database = ReturnType<typeof createDatabase>;

/** The state that the primary and the backup endpoint share. */
export function createDatabase() {
  const emailCodes: EmailCodeRow[] = [];
  const tags: CandidateTag[] = [];
  return {
    lastId: 0,
    users: new Map<string, UserRow>(),
    userIdsByRefreshToken: new Map<string, string>(),
    accessTokens: new Map<string, { userId: string; expiresAtMs: number }>(),
    emailCodes,
    titles: new Map<string, Schemas['CatalogTitle']>(),
    dilemmas: new Map<string, Schemas['CatalogDilemma']>(),
    concepts: new Map<string, Schemas['Concept']>(),
    tags,
    // Drafts are stored apart, so that no player route can serve them.
    draftTitles: new Map<string, TitleRow>(),
    draftDilemmas: new Map<string, DilemmaRow>(),
    titleVersions: new Map<string, number>(),
    statsSnapshots: new Map<string, GroupCounts>(),
    lastRevision: 0,
    /** The revision of the last edit of each title and concept, deleted ones included. */
    revisionsById: new Map<string, number>(),
  };
}

export function createId(database: Database, prefix: string): string {
  return `${prefix}-${++database.lastId}`;
}

export function insertUser(database: Database, fields: Partial<UserRow> = {}): UserRow {
  const user: UserRow = {
    id: createId(database, 'user'),
    email: null,
    isCurator: false,
    locale: 'en',
    ageBand: null,
    country: null,
    demographicsChangedAt: null,
    createdAt: new Date(),
    votes: new Map(),
    ...fields,
  };
  database.users.set(user.id, user);
  return user;
}

export function findUserByEmail(database: Database, email: string): UserRow | undefined {
  return [...database.users.values()].find((user) => user.email === email);
}

function recordEdit(database: Database, id: string) {
  database.revisionsById.set(id, ++database.lastRevision);
}

/** Inserts or replaces non-draft content. A dilemma's edit is an edit of its title. */
export function saveContent(database: Database, content: CatalogContent): void {
  const { titles = [], dilemmas = [], concepts = [], tags = [] } = content;
  titles.forEach((title) => database.titles.set(title.id, title));
  dilemmas.forEach((dilemma) => database.dilemmas.set(dilemma.id, dilemma));
  concepts.forEach((concept) => database.concepts.set(concept.id, concept));
  database.tags.push(...tags);
  [...concepts, ...titles].forEach(({ id }) => recordEdit(database, id));
  dilemmas.forEach(({ titleId }) => recordEdit(database, titleId));
}

/** Deletes the title with its dilemmas, the dilemma with its votes, or the concept with `id`. */
export function deleteContent(database: Database, id: string): void {
  recordEdit(database, database.dilemmas.get(id)?.titleId ?? id);
  database.titles.delete(id);
  database.concepts.delete(id);
  for (const dilemma of database.dilemmas.values()) {
    if (dilemma.id !== id && dilemma.titleId !== id) continue;
    database.dilemmas.delete(dilemma.id);
    database.users.forEach((user) => user.votes.delete(dilemma.id));
  }
}
