import { join } from 'node:path';
import { configure } from '@testing-library/react-native';
import { autoBindSteps, loadFeatures } from 'jest-cucumber';
import type { ServerAddress } from '../../dev/testing/ServerAddress';
import { appSteps } from '../steps/appSteps';
import { colourSteps } from '../steps/colourSteps';
import { companySteps } from '../steps/companySteps';
import { handoverSteps } from '../steps/handoverSteps';
import { jobSteps } from '../steps/jobSteps';
import { leadSteps } from '../steps/leadSteps';
import { maintenanceSteps } from '../steps/maintenanceSteps';
import { noteSteps } from '../steps/noteSteps';
import { quoteSteps } from '../steps/quoteSteps';
import { stageSteps } from '../steps/stageSteps';
import { syncSteps } from '../steps/syncSteps';
import { resetWorld } from './World';

// A step can wait for several requests to a server that shares the CPU with the renderer.
configure({ asyncUtilTimeout: 45_000 });

/** Defines a test for each scenario. Each arranges its own company on the server that `getServer` returns. */
export function defineScenarios(getServer: () => Required<ServerAddress>): void {
  beforeEach(() => resetWorld(getServer()));

  autoBindSteps(loadFeatures(join(__dirname, '../features/*.feature')), [
    appSteps,
    colourSteps,
    companySteps,
    handoverSteps,
    jobSteps,
    leadSteps,
    maintenanceSteps,
    noteSteps,
    quoteSteps,
    stageSteps,
    syncSteps,
  ]);
}
