// Builds the release bundles as Xcode and Gradle do. Arguments pass through to `react-native bundle`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const MAX_BYTECODE_MEGABYTES = 8;
const HERMESC_PATH = require.resolve(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`,
);

function runMetro(platform: string, bundlePath: string, sourceMapPath: string): void {
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      // hermesc does its own optimisation.
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      ...process.argv.slice(2),
    ],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit' },
  );
}

function checkNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(source =>
    path.resolve(PROJECT_DIRECTORY, source).startsWith(DEV_DIRECTORY + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists sources from dev/, which must not ship:\n${devSources.join('\n')}`,
    );
  }
}

/** Returns the path of the bytecode. */
function buildBundle(platform: string): string {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', 'bundles', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runMetro(platform, bundlePath, sourceMapPath);
  checkNoDevSources(sourceMapPath);
  // `-output-source-map` moves the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

// Sequential, because each Metro process truncates NativeWind's generated styles for every platform.
const bytecodePaths = PLATFORMS.map(buildBundle);

for (const bytecodePath of bytecodePaths) {
  const sizeMegabytes = statSync(bytecodePath).size / 1_000_000;
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${sizeMegabytes.toFixed(2)} MB`);
  if (sizeMegabytes >= MAX_BYTECODE_MEGABYTES) {
    console.error(`The bytecode must be under ${MAX_BYTECODE_MEGABYTES} MB.`);
    process.exitCode = 1;
  }
}
