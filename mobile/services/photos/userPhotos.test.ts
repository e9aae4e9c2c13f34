import { usePhotoStore } from '@/stores/photoStore';
import { request } from '../core/http';
import { userStorage } from '../core/userStorage';
import { RequestFailure } from '../sync/surroundings';
import { holdPhoto, keepPhotos, sendPhotoAgain } from './userPhotos';

const mockFiles = new Map();
jest.mock('../core/http');
jest.mock('../device/pictures', () => ({ shrinkPicture: async (uri) => ({ uri }) }));
jest.mock('../device/photoShelf', () => ({
  photoShelf: () => ({
    ids: async () => [...mockFiles.keys()],
    put: async (id, { uri }) => void mockFiles.set(id, uri),
    uploadPart: async (id) => mockFiles.get(id),
    remove: async (id) => void mockFiles.delete(id),
  }),
}));

const session = { businessId: 'shop', userId: 'owner' };
const store = userStorage('server', session);
let photos;
let syncs = 0;

/** The engine publishes a finished sync, with commands that name these photos still in its queue. */
async function sync(...photoIds) {
  const queue = photoIds.map((photoFileId) => ({ command: { payload: { photoFileId } } }));
  photos.follow({ queue, syncedAt: String(++syncs) });
  await new Promise((resolve) => setTimeout(resolve));
}

async function restart() {
  photos?.stop();
  photos = await keepPhotos(store, session, { serverUrl: 'server' });
  photos.setInFront(true);
  await sync();
}

beforeEach(async () => {
  mockFiles.clear();
  request.mockReset();
  await restart();
});

test('a saved photo waits through an outage and a restart, is sent, and leaves the phone', async () => {
  const id = await holdPhoto('steer');
  request.mockRejectedValueOnce(new RequestFailure('NO_CONNECTION'));
  await sync(id);
  await restart();
  expect(mockFiles.has(id)).toBe(true);
  await sync();
  await sync();
  expect([request.mock.calls.length, mockFiles.size]).toEqual([2, 0]);
});

test('an unsaved photo is never sent, and outlives a restart only in a draft', async () => {
  const [drafted] = [await holdPhoto('drafted'), await holdPhoto('abandoned')];
  await store.set('draft/batch', JSON.stringify({ photoFileId: drafted }));
  await sync();
  await restart();
  expect([...mockFiles.keys()]).toEqual([drafted]);
  expect(request).not.toHaveBeenCalled();
});

test('a photo that the server refuses is kept, says so, holds up no other, and can be sent again', async () => {
  const [refused, good] = [await holdPhoto('refused'), await holdPhoto('good')];
  request.mockRejectedValueOnce(new RequestFailure('TOO_LARGE'));
  await sync(refused, good);
  await sync();
  expect([request.mock.calls.length, [...mockFiles.keys()]]).toEqual([2, [refused]]);
  expect([...usePhotoStore.getState().refused]).toEqual([[refused, 'TOO_LARGE']]);

  await sendPhotoAgain(refused);
  expect([request.mock.calls.length, mockFiles.size, usePhotoStore.getState().refused.size]).toEqual([3, 0, 0]);
});

test("photos outlive an expired sign-in, but not the wipe of the user's data", async () => {
  await holdPhoto('steer');
  await store.set('queue', 'waiting');
  await photos.followWipe();
  expect(mockFiles.size).toBe(1);
  await store.remove(await store.keys());
  await photos.followWipe();
  expect(mockFiles.size).toBe(0);
});
