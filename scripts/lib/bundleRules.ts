const MAX_BUNDLE_BYTES = 7_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(react-native-web|react-dom)\//;

interface Bundle {
  byteCount: number;
  /** The source map's `sources`, relative to the repository root. */
  sources: string[];
}

export function findBundleErrors({ byteCount, sources }: Bundle): string[] {
  const errors = sources
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map(source => `contains ${source}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`is ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  // If the path format changed, FORBIDDEN_SOURCE_PATTERN would silently match nothing.
  if (!sources.some(source => /^\/?index\.ts$/.test(source))) {
    errors.push('does not list index.ts among its sources');
  }
  return errors;
}
