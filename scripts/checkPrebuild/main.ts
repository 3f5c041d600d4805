// Runs `expo prebuild` for both platforms and inspects the generated projects. It compiles nothing.
import { after, before, describe } from 'node:test';
import { registerAndroidChecks } from './androidChecks';
import { registerIosChecks } from './iosChecks';
import { generateProject, removeProject } from './project';

describe('expo prebuild', () => {
  before(generateProject);
  after(removeProject);

  describe('iOS', registerIosChecks);
  describe('Android', registerAndroidChecks);
});
