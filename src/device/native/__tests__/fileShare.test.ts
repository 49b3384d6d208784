import Share from 'react-native-share';

import { fileShare } from '../fileShare';

const mockContentsByUri = new Map<string, string>();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { uri, create: jest.fn(), write: (content: string) => mockContentsByUri.set(uri, content) };
  }),
  Directory: jest.fn((...segments: string[]) => {
    const uris = [...mockContentsByUri.keys()].filter(uri => uri.startsWith(segments.join('/')));
    return { exists: uris.length > 0, delete: () => uris.forEach(uri => mockContentsByUri.delete(uri)) };
  }),
}));

it('shares a file that holds the content', async () => {
  await fileShare.shareJsonFile('data.json', '{"name":"Zoë"}');

  const [{ url }] = jest.mocked(Share.open).mock.calls[0];
  expect(mockContentsByUri.get(url!)).toBe('{"name":"Zoë"}');
});

it('deletes the files that it shared', async () => {
  await fileShare.shareJsonFile('data.json', '{}');

  fileShare.deleteSharedFiles();

  expect(mockContentsByUri.size).toBe(0);
});
