export { createTestPlatform, type TestPlatform } from './testPlatform';
