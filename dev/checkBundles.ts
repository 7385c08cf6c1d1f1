/** Fails if an exported bundle is too large or contains development code. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(directory, bundleName ?? '');
  const sizeBytes = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map((source) => source.replace(process.cwd(), ''));
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${sizeBytes} bytes from ${sources.length} modules`);
  if (!sourcePaths.includes('/App.tsx')) {
    throw new Error(`platform=${platform} has a source map without /App.tsx`);
  }
  if (developmentPaths.length > 0) {
    throw new Error(`platform=${platform} contains ${developmentPaths.join(', ')}`);
  }
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(`platform=${platform} has sizeBytes=${sizeBytes}, over ${MAX_BUNDLE_BYTES}`);
  }
}
