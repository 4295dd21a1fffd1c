import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { FullConfig, Reporter, Suite, TestCase } from '@playwright/test/reporter';
import { PROJECT_DIRECTORY } from '../../../dev/testing/startTestServer';
import { listRegisteredRoutes } from './listRegisteredRoutes';
import { ROUTE_VIEWERS } from './routeViewers';

export const CAPTURE_ANNOTATION = 'capture';
export const FAULT_ANNOTATION = 'fault';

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

function listAnnotations(tests: TestCase[], type: string): string[] {
  return tests
    .flatMap(test => test.annotations)
    .flatMap(annotation => (annotation.type === type ? (annotation.description ?? []) : []));
}

/** Empty unless `tests` come from every capture file. */
function listMissingCaptures(tests: TestCase[]): string[] {
  const testedPaths = new Set(tests.map(test => test.location.file));
  const directory = join(PROJECT_DIRECTORY, 'e2e/screenshots');
  if (!readdirSync(directory).every(fileName => testedPaths.has(join(directory, fileName)))) {
    return [];
  }
  const captures = new Set(listAnnotations(tests, CAPTURE_ANNOTATION));
  return listExpectedCaptures().filter(capture => !captures.has(capture));
}

/** Fails a screenshot run that found a fault, or did not capture each route for each of its viewers. */
export default class CaptureReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite): void {
    this.tests = suite.allTests();
  }

  async onEnd(): Promise<{ status: 'failed' } | undefined> {
    const messages = [
      ...listAnnotations(this.tests, FAULT_ANNOTATION).map(fault => `Fault in ${fault}`),
      ...listMissingCaptures(this.tests).map(capture => `No screenshot of ${capture}`),
    ];
    messages.forEach(message => console.error(message));
    return messages.length > 0 ? { status: 'failed' } : undefined;
  }
}
