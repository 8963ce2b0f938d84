import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

const mockFileContents = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({
    uri: `${parentUri}/${name}`,
    exists: true,
    create: jest.fn(),
    delete: () => mockFileContents.clear(),
  })),
  File: jest.fn((location, fileName) => {
    const uri = fileName ? `${location.uri}/${fileName}` : location;
    return {
      uri,
      write: (content) => mockFileContents.set(uri, content),
      copy: async (destination) => mockFileContents.set(destination.uri, mockFileContents.get(uri)),
    };
  }),
}));

it('turns off the rejection for a dismissed sheet', async () => {
  await shareSheet.shareText('What would you do?');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'What would you do?',
    failOnCancel: false,
  });
});

it('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareSheet.shareImage('file:///cache/image.png')).rejects.toThrow('not_available');
});

it('shares text content as a named file in the cache directory', async () => {
  const content = '\uFEFFТёмный рыцарь,Письмо\r\n';

  await shareSheet.shareFile({ fileName: 'answers.csv', mimeType: 'text/csv', content });

  const [options] = Share.open.mock.lastCall;
  expect(options).toMatchObject({ url: 'file:///cache/shared/answers.csv', type: 'text/csv' });
  expect(mockFileContents.get(options.url)).toBe(content);
});

it('copies an image from the external cache before sharing it', async () => {
  mockFileContents.set('file:///external/capture.png', 'PNG');

  await shareSheet.shareImage('file:///external/capture.png');

  const [{ url }] = Share.open.mock.lastCall;
  expect([url, mockFileContents.get(url)]).toEqual(['file:///cache/shared/understudy.png', 'PNG']);
});

it('deletes the files that it has shared', async () => {
  await shareSheet.shareFile({ fileName: 'answers.csv', mimeType: 'text/csv', content: 'a,b' });

  shareSheet.removeSharedFiles();

  expect(mockFileContents.size).toBe(0);
});
