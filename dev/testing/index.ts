export {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
export {createErrorResponse, type FakeApi} from './fakeApi';
export {emitServerEvent} from './fakeSocket';
export {renderScreen} from './renderScreen';
export {createTestApp} from './testApp';
export {createTestUser} from './testUser';
