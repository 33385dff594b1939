import { dirname } from 'node:path/posix';
import { vi } from 'vitest';
import * as fileSystem from '../../native/support/memoryFileSystem';

/** Gives a launched phone a file system of base64 files, and the app's real photo store and outbox on top of it. */
export async function openPhoneFiles(phone, userId, contents) {
  const { files, Directory, File } = fileSystem;
  files.clear();
  for (const [uri, content] of Object.entries(contents)) {
    new Directory(dirname(uri)).create();
    new File(uri).write(content);
  }

  const picture = (uri) => ({
    width: 32,
    height: 24,
    release() {},
    async saveAsync() {
      files.set('file:///cache/shrunk.jpg', files.get(uri));
      return { uri: 'file:///cache/shrunk.jpg' };
    },
  });
  vi.doMock('expo-file-system', () => fileSystem);
  vi.doMock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri) => ({ renderAsync: async () => picture(uri), release() {} }) },
  }));
  // React Native's FormData reads the file that a part names.
  const { append } = FormData.prototype;
  vi.spyOn(FormData.prototype, 'append').mockImplementation(function (name, part) {
    append.call(this, name, new Blob([Buffer.from(files.get(part.uri), 'base64')]), part.name);
  });

  const photos = (await vi.importActual('@/services/media/photoFiles')).photoFiles(userId);
  const outbox = (await import('@/services/outbox/outbox')).createOutbox({
    userId,
    photos,
    api: (await import('@/services/api/api')).api,
    store: Object.assign((await import('@/services/storage/keyValue')).keyValue, {
      keys: async () => [...phone.disk.keys()],
    }),
    exclusive: (await import('@/services/storage/exclusive')).exclusive,
    now: () => Date.now(),
    after: () => () => {},
  });
  return { photos, outbox };
}
