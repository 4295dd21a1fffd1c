import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';
import { PROJECT_DIRECTORY } from '../../../dev/testing/startTestServer';
import { listRegisteredRoutes } from './listRegisteredRoutes';
import { ROUTE_VIEWERS } from './routeViewers';

export const CAPTURE_ANNOTATION = 'capture';

export function formatCapture(routeName: string, viewer: string): string {
  return `${routeName} as ${viewer}`;
}

function listExpectedCaptures(): string[] {
  const viewersByRoute: Record<string, readonly string[] | undefined> = ROUTE_VIEWERS;
  const routeNames = new Set([...listRegisteredRoutes(), ...Object.keys(ROUTE_VIEWERS)]);
  return [...routeNames].flatMap(routeName =>
    (viewersByRoute[routeName] ?? ['a viewer that ROUTE_VIEWERS must list']).map(viewer =>
      formatCapture(routeName, viewer),
    ),
  );
}

/** Fails a run of every capture file if a route was not captured for each of its viewers. */
export default class RouteCoverageReporter implements Reporter {
  private suite?: Suite;

  onBegin(_config: FullConfig, suite: Suite): void {
    this.suite = suite;
  }

  async onEnd(): Promise<{ status: 'failed' } | undefined> {
    const tests = this.suite?.allTests() ?? [];
    const testedPaths = new Set(tests.map(test => test.location.file));
    const directory = join(PROJECT_DIRECTORY, 'e2e/screenshots');
    if (!readdirSync(directory).every(fileName => testedPaths.has(join(directory, fileName)))) {
      return undefined;
    }
    const captures = new Set(
      tests
        .flatMap(test => test.annotations)
        .filter(annotation => annotation.type === CAPTURE_ANNOTATION)
        .map(annotation => annotation.description),
    );
    const missingCaptures = listExpectedCaptures().filter(capture => !captures.has(capture));
    missingCaptures.forEach(capture => console.error(`No screenshot of ${capture}`));
    return missingCaptures.length > 0 ? { status: 'failed' } : undefined;
  }
}
