import { MemoryApiServer } from '../dev/fakes/api/MemoryApiServer';
import { defineScenarios } from './support/defineScenarios';

describe('in-memory server', () => {
  defineScenarios(() => new MemoryApiServer());
});
