export type DeepLink =
  /** A null `gridId` stands for the default grid. */
  | { target: 'grid'; gridId: string | null }
  | { target: 'tile'; tileId: string }
  | { target: 'shelf' }
  | { target: 'tasks' };

const DEEP_LINK_PATTERN =
  /^tiledrop:\/{2,3}(\w+)(?:\/([\w-]+))?\/?(?:[?#].*)?$/i;

export function buildDeepLink(link: DeepLink): string {
  const prefix = `tiledrop://${link.target}`;
  if (link.target === 'tile') return `${prefix}/${link.tileId}`;
  if (link.target === 'grid' && link.gridId) return `${prefix}/${link.gridId}`;
  return prefix;
}

/** Returns null for any other URL. A link carries no input for an action. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, name, id] = DEEP_LINK_PATTERN.exec(url.trim()) ?? [];
  const target = name?.toLowerCase();
  if (target === 'grid') return { target, gridId: id ?? null };
  if (target === 'tile' && id) return { target, tileId: id };
  if (target === 'shelf' || target === 'tasks') return { target };
  return null;
}
