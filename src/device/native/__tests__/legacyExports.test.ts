import { deleteLegacyExports } from '../legacyExports';

const mockDirectoryUris = new Set<string>();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((...segments: string[]) => {
    const uri = segments.join('/');
    return { exists: mockDirectoryUris.has(uri), delete: () => mockDirectoryUris.delete(uri) };
  }),
}));

it('deletes only the directory of exported files', () => {
  mockDirectoryUris.add('file:///cache/shared-files').add('file:///cache/images');

  deleteLegacyExports();

  expect([...mockDirectoryUris]).toEqual(['file:///cache/images']);
});
