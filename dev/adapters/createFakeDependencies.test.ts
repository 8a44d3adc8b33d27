import type { StreamEvent } from '../../src/adapters/eventStream';
import {
  createFakeDependencies,
  type FakeDependencies,
} from './createFakeDependencies';

const PHOTO_PATH = 'photos/user/photo.jpg';
const URL = 'https://api.nightround.test/resource';

async function savePhoto({ photoFiles }: FakeDependencies, content: string) {
  await photoFiles.saveFile(
    photoFiles.writeCacheFile(new TextEncoder().encode(content)),
    PHOTO_PATH,
  );
  return {
    uri: photoFiles.resolveUri(PHOTO_PATH),
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  };
}

describe('createFakeDependencies', () => {
  it('keeps photo files across a restart', async () => {
    const dependencies = createFakeDependencies();
    await savePhoto(dependencies, 'abc');

    const { photoFiles } = createFakeDependencies({ disk: dependencies.disk });

    expect(await photoFiles.calculateSha256(PHOTO_PATH)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  it('invalidates an old URI when the documents directory moves', async () => {
    const dependencies = createFakeDependencies();
    const file = await savePhoto(dependencies, 'abc');

    dependencies.photoFiles.moveDocumentsDirectory();

    expect(() => dependencies.photoFiles.readFile(file.uri)).toThrow('ENOENT');
  });

  it('uploads a file as a multipart body', async () => {
    const dependencies = createFakeDependencies({
      fetch: async request => new Response(await request.text()),
    });
    const file = await savePhoto(dependencies, 'photo bytes');

    const response = await dependencies.http.uploadFile({
      url: URL,
      headers: {},
      file,
    });

    expect(await response.text()).toMatch(
      /name="file"; filename="photo.jpg".*photo bytes/s,
    );
  });

  it('fails a pending request when the network disconnects', async () => {
    const { http, connectivity } = createFakeDependencies({
      fetch: () => new Promise(() => {}),
    });
    const response = http.fetch(new Request(URL));

    connectivity.setOnline(false);

    await expect(response).rejects.toThrow('Network request failed');
  });

  it('delivers only the subscribed types of server-sent events', async () => {
    const { eventStream } = createFakeDependencies({
      fetch: async () =>
        new Response('event: ping\ndata: 1\n\nevent: progress\ndata: 2\n\n'),
    });
    const events: StreamEvent[] = [];

    await new Promise(resolve =>
      eventStream.connect({
        url: URL,
        accessToken: 'token',
        eventTypes: ['progress'],
        onOpen: () => {},
        onEvent: event => events.push(event),
        onClose: resolve,
      }),
    );

    expect(events).toEqual([{ type: 'progress', data: '2' }]);
  });
});
