import type { Tool } from './tool';

export type CatalogSection = { title: string; tools: readonly Tool[] };

export type CatalogRow =
  | { kind: 'heading'; key: string; title: string; toolCount: number }
  | { kind: 'cards'; key: string; tools: readonly Tool[] };

/** Flattens the non-empty sections into the rows of a virtualized list. */
export function buildCatalogRows(
  sections: readonly CatalogSection[],
  columnCount: number,
): CatalogRow[] {
  const rows: CatalogRow[] = [];
  for (const { title, tools } of sections) {
    if (tools.length > 0) {
      rows.push({ kind: 'heading', key: title, title, toolCount: tools.length });
    }
    for (let index = 0; index < tools.length; index += columnCount) {
      rows.push({
        kind: 'cards',
        key: `${title}-${index}`,
        tools: tools.slice(index, index + columnCount),
      });
    }
  }
  return rows;
}
