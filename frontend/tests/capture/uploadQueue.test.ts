import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import AxiosMockAdapter from 'axios-mock-adapter';
import { client } from '@/api/generated/client.gen';
import { discardUpload, enqueueUpload, restartUpload, startUploads } from '@/capture/uploadQueue';
import { registerServices } from '@/services/registry';
import type { UploadRequest } from '@/services/uploads';
import { usePendingUploadsStore, useUploadProgressStore } from '@/stores/uploads';
import { hydrateUserStores, resetUserStores } from '@/stores/userStore';
import { createTestServices } from '../support/services';
import { buildJob } from './jobFixtures';

const MAX_BACKOFF_MS = 60_000;

const apiMock = new AxiosMockAdapter(client.instance);
const sendFile = jest.fn<Promise<{ status: number; body: string }>, [UploadRequest]>();
const deleteFile = jest.fn();
let stopUploads: () => void;

const buildMediaKey = (fileName: string) => `${fileName.repeat(32)}.jpg`;
const getUploads = () => usePendingUploadsStore.getState().uploads;
const listSentFiles = () => sendFile.mock.calls.map(([{ fileName }]) => fileName);
const listSubmissions = () =>
  apiMock.history.post.filter(({ url }) => url?.endsWith('/submit')).map(({ data }) => JSON.parse(data));

async function acceptFile({ fileName }: UploadRequest) {
  return { status: 201, body: JSON.stringify({ key: buildMediaKey(fileName), media_type: 'image/jpeg' }) };
}

async function enqueuePages(...fileNames: string[]) {
  await enqueueUpload({ kind: 'card' }, fileNames);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  apiMock.reset();
  apiMock.onPost('/capture-jobs').reply(({ data }) => [201, buildJob({ ...JSON.parse(data), status: 'uploading' })]);
  apiMock.onPost(/submit$/).reply(200, buildJob());
  sendFile.mockReset().mockImplementation(acceptFile);
  deleteFile.mockReset();
  const uploads = { storeFile: async (uri: string) => uri, sendFile, deleteFile, deleteAllFiles: jest.fn() };
  registerServices(createTestServices({ uploads }));
  stopUploads = startUploads();
});

afterEach(async () => {
  stopUploads();
  await resetUserStores();
  jest.useRealTimers();
});

test('submits the media keys in page order', async () => {
  await enqueuePages('a', 'b');
  expect(listSubmissions()).toEqual([{ media_keys: [buildMediaKey('a'), buildMediaKey('b')] }]);
});

test('deletes the stored files after the submission', async () => {
  await enqueuePages('a', 'b');
  expect(deleteFile.mock.calls).toEqual([['a'], ['b']]);
});

test('reports progress across all files', async () => {
  sendFile
    .mockImplementationOnce(acceptFile)
    .mockImplementationOnce(({ onProgress }) => new Promise(() => onProgress?.(0.5)));
  await enqueuePages('a', 'b');
  expect(useUploadProgressStore.getState()[getUploads()[0]!.job.id]).toBe(0.75);
});

test('sends only the remaining files after a lost connection', async () => {
  sendFile.mockImplementationOnce(acceptFile).mockRejectedValueOnce(new Error('Connection reset'));
  await enqueuePages('a', 'b');
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  expect(listSentFiles()).toEqual(['a', 'b', 'b']);
});

test.each([429, 502])('retries after status %i', async (status) => {
  sendFile.mockResolvedValueOnce({ status, body: '<html></html>' });
  await enqueuePages('a');
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  expect(listSubmissions()).toHaveLength(1);
});

test('retries at once on reconnect', async () => {
  sendFile.mockRejectedValueOnce(new Error('No route to host'));
  onlineManager.setOnline(false);
  await enqueuePages('a');
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(listSubmissions()).toHaveLength(1);
});

test('does not submit twice when the response to the submission was lost', async () => {
  apiMock.onPost(/submit$/).networkError();
  await enqueuePages('a');
  apiMock.onPost('/capture-jobs').reply(200, buildJob({ status: 'extracting' }));
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  expect(listSubmissions()).toHaveLength(1);
  expect(getUploads()).toEqual([]);
});

test('resumes from storage after a restart', async () => {
  sendFile.mockRejectedValueOnce(new Error('Connection reset'));
  await enqueuePages('a');
  stopUploads();
  const storedState = await AsyncStorage.getItem('pending-uploads');
  await resetUserStores();
  await AsyncStorage.setItem('pending-uploads', storedState!);

  await hydrateUserStores();
  stopUploads = startUploads();
  await jest.advanceTimersByTimeAsync(0);
  expect(listSubmissions()).toHaveLength(1);
});

test('aborts a cancelled upload and does not retry it', async () => {
  sendFile.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => signal?.addEventListener('abort', reject)),
  );
  await enqueuePages('a');
  await discardUpload(getUploads()[0]!.job.id);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  expect(sendFile.mock.calls.map(([{ signal }]) => signal?.aborted)).toEqual([true]);
});

describe('a refused upload', () => {
  beforeEach(async () => {
    const body = JSON.stringify({ code: 'unsupported_media', message: "That file isn't a photo" });
    sendFile.mockResolvedValueOnce({ status: 415, body });
    await enqueuePages('a');
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  });

  test("stops with the server's message", () => {
    expect(getUploads()).toMatchObject([{ error: "That file isn't a photo", fileNames: ['a'] }]);
  });

  test('can be restarted', async () => {
    restartUpload(getUploads()[0]!.job.id);
    await jest.advanceTimersByTimeAsync(0);
    expect(listSubmissions()).toHaveLength(1);
  });
});
