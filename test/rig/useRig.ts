import { startRig, type Rig } from './startRig';
import { createTemplate, type StationOptions } from './startStation';

/** A rig that is filled in before each test of a file, with a fresh copy of the sample station. */
export function useRig(options: StationOptions = {}): Rig {
  const rig = {} as Rig;
  let template;
  beforeAll(async () => void (template = await createTemplate()));
  beforeEach(async () => void Object.assign(rig, await startRig({ template: template.name, ...options })));
  afterEach(() => rig.close?.());
  afterAll(() => template?.drop());
  return rig;
}
