// Runs the two steps of a native build that need no SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The output of `react-native config`. A platform's entry is null if the CLI cannot link it. */
interface AutolinkingConfig {
  project: Record<string, object | null>;
  dependencies: Record<string, { name: string; platforms: Record<string, object | null> }>;
}

function runReactNativeCli(cliArguments: string[], env = process.env): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env,
  });
}

function checkAutolinking(config: AutolinkingConfig, platform: string): void {
  if (!config.project[platform]) {
    throw new Error(`autolinking found no project for platform=${platform}`);
  }
  const libraries = Object.values(config.dependencies);
  const unlinkedNames = libraries
    .filter(library => !library.platforms[platform])
    .map(library => library.name);
  if (unlinkedNames.length > 0) {
    throw new Error(
      `autolinking found no native code for platform=${platform} in ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${libraries.length} libraries autolinked`);
}

function checkCodegen(platform: string): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ridgecap-codegen-'));
  try {
    // Codegen never deletes its intermediate directories, so TMPDIR puts them in `outputDirectory` too.
    runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`], {
      ...process.env,
      TMPDIR: outputDirectory,
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  console.log(`${platform}: codegen succeeded`);
}

const autolinkingConfig: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));

for (const platform of PLATFORMS) {
  checkAutolinking(autolinkingConfig, platform);
  checkCodegen(platform);
}
