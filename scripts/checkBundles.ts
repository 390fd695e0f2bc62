// Builds the release bundles for Android and iOS, and checks their sources and bytecode size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const MAX_BYTECODE_BYTES = 5_000_000;
const RELEASE_SOURCE = /^(src\/|node_modules\/|(index\.js|app\.json|package\.json)$)/;
const BROWSER_PACKAGE = /^node_modules\/(react-dom|react-native-web)\//;

const HERMESC = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string, bundleFile: string): void {
  const options = {
    platform,
    dev: 'false',
    // The native builds do not minify either; Hermes optimizes the bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundleFile,
    'sourcemap-output': `${bundleFile}.map`,
    'max-workers': '2',
  };
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('node_modules/.bin/react-native', ['bundle', ...args], { stdio: 'inherit' });
}

function findForbiddenSources(bundleFile: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8'));
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(process.cwd(), source))
    .filter(source => !RELEASE_SOURCE.test(source) || BROWSER_PACKAGE.test(source));
}

function measureBytecode(bundleFile: string): number {
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodeFile,
    bundleFile,
  ]);
  return statSync(bytecodeFile).size;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundleFile);

  const forbiddenSources = findForbiddenSources(bundleFile);
  if (forbiddenSources.length > 0) {
    console.error(`${platform} bundle contains development code: ${forbiddenSources.join(', ')}`);
    process.exitCode = 1;
  }

  const byteCount = measureBytecode(bundleFile);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    console.error(
      `${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
    process.exitCode = 1;
  }
}
