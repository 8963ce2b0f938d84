import type { Concept, Dilemma, Title } from '../../domain/catalog';
import type { Demographics } from '../../domain/demographics';
import type { Locale } from '../../domain/locale';

export interface CatalogPage {
  cursor: string;
  hasMore: boolean;
  isFullSync: boolean;
  titles: Title[];
  dilemmas: Dilemma[];
  concepts: Concept[];
  deletedIds: string[];
}

export interface Me extends Demographics {
  id: string;
  isAnonymous: boolean;
  isCurator: boolean;
  email: string | null;
  locale: Locale;
  demographicsChangedAt: string | null;
  createdAt: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}
