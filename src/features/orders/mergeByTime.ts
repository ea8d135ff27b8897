export interface PagedSource<Row> {
  /** The loaded rows, newest first. */
  rows: Row[];
  hasNextPage: boolean;
}

interface MergeResult<Row, Source> {
  rows: Row[];
  /** The source whose next page extends `rows`. */
  nextSource: Source | undefined;
}

function getOldestTimestamp(source: PagedSource<{ timestamp: number }>): number {
  return source.rows.at(-1)?.timestamp ?? Number.MAX_SAFE_INTEGER;
}

/**
 * Merges paged sources, newest first. A row is withheld while an unloaded page could still hold a
 * newer one, so loading a page only ever appends.
 */
export function mergeByTime<Source extends PagedSource<{ timestamp: number }>>(
  sources: Source[],
): MergeResult<Source['rows'][number], Source> {
  const [nextSource] = sources
    .filter(source => source.hasNextPage)
    .sort((first, second) => getOldestTimestamp(second) - getOldestTimestamp(first));
  const minTimestamp = nextSource ? getOldestTimestamp(nextSource) : 0;
  const rows = sources
    .flatMap(source => source.rows)
    .filter(row => row.timestamp >= minTimestamp)
    .sort((first, second) => second.timestamp - first.timestamp);
  return { rows, nextSource };
}
