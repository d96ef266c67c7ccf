import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { phoneBackupFiles } from './phoneBackupFiles';

/** The content of the cache, by URI. */
const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class File {
    readonly uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get size(): number {
      return mockFiles.get(this.uri)?.length ?? 0;
    }
    create = (): unknown => mockFiles.set(this.uri, '');
    write = (text: string): unknown => mockFiles.set(this.uri, text);
    bytes = async (): Promise<Uint8Array> => new TextEncoder().encode(mockFiles.get(this.uri));
  }
  class Directory {
    private readonly fileUris: string[];
    constructor(...segments: string[]) {
      this.fileUris = [...mockFiles.keys()].filter((uri) => uri.startsWith(segments.join('/')));
    }
    get exists(): boolean {
      return this.fileUris.length > 0;
    }
    delete(): void {
      if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
      this.fileUris.forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { File, Directory, Paths: { cache: 'file:///cache' } };
});

function mockPickedFile(text: string): void {
  const uri = 'file:///cache/DocumentPicker/copy.json';
  mockFiles.set(uri, text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'a.json', lastModified: 0 }] });
}

beforeEach(() => mockFiles.clear());

describe('shareFile', () => {
  test('shares a file that holds the text', async () => {
    let sharedText: string | undefined;
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
      sharedText = mockFiles.get(uri);
    });

    await phoneBackupFiles.shareFile('backup.json', '{}');

    expect(sharedText).toBe('{}');
  });

  test('keeps the file for the receiving app', async () => {
    await phoneBackupFiles.shareFile('backup.json', '{}');

    expect(mockFiles.size).toBe(1);
  });
});

describe('pickFile', () => {
  test('reads a file at the size limit', async () => {
    mockPickedFile('{}');

    expect(await phoneBackupFiles.pickFile(2)).toEqual({
      status: 'picked',
      bytes: new TextEncoder().encode('{}'),
    });
  });

  test('refuses a file over the size limit', async () => {
    mockPickedFile('{ }');

    expect(await phoneBackupFiles.pickFile(2)).toEqual({ status: 'tooLarge' });
  });

  test.each(['{}', '{ }'])("removes the picker's copy of %s", async (text) => {
    mockPickedFile(text);

    await phoneBackupFiles.pickFile(2);

    expect(mockFiles.size).toBe(0);
  });

  test('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneBackupFiles.pickFile(2)).toEqual({ status: 'cancelled' });
  });
});

test("removeTemporaryFiles keeps other features' files", async () => {
  mockFiles.set('file:///cache/Camera/label.jpg', '');
  mockPickedFile('{}');
  await phoneBackupFiles.shareFile('backup.json', '{}');

  await phoneBackupFiles.removeTemporaryFiles();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/Camera/label.jpg']);
});
