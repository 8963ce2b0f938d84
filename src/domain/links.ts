export interface ContentLink {
  kind: 'title' | 'dilemma';
  id: string;
}

/** An id must contain a hyphen, so that it cannot be an inherited key such as `constructor`. */
const LINK_PATTERN = /^understudy:\/+(title|dilemma)\/([a-z\d]+-[a-z\d-]+)?/;

export function formatLink({ kind, id }: ContentLink): string {
  return `understudy://${kind}/${id}`;
}

/** Ignores letter case and whatever follows the id, such as a query or a sentence's full stop. */
export function parseLink(url: string): ContentLink | null {
  const [, kind, id = ''] = LINK_PATTERN.exec(url.trim().toLowerCase()) ?? [];
  return kind === 'title' || kind === 'dilemma' ? { kind, id } : null;
}
