// Builds the release bundles for Android and iOS, and checks their sources and bytecode size.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_BYTECODE_BYTES, measureBytecode } from '../dev/bench/bytecode';

const RELEASE_SOURCE = /^(src\/|node_modules\/|(index\.js|app\.json|package\.json)$)/;
const BROWSER_PACKAGE = /^node_modules\/(react-dom|react-native-web)\//;

function findForbiddenSources(sourceMapFile: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(process.cwd(), source))
    .filter(source => !RELEASE_SOURCE.test(source) || BROWSER_PACKAGE.test(source));
}

for (const platform of ['android', 'ios'] as const) {
  const { byteCount, sourceMapFile } = measureBytecode(platform);

  const forbiddenSources = findForbiddenSources(sourceMapFile);
  if (forbiddenSources.length > 0) {
    console.error(`${platform} bundle contains development code: ${forbiddenSources.join(', ')}`);
    process.exitCode = 1;
  }

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    console.error(
      `${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
    process.exitCode = 1;
  }
}
