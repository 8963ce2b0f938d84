import Share from 'react-native-share';
import { shareSheet } from './shareSheet';

const mockFileContents = new Map();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return { uri, write: (content) => mockFileContents.set(uri, content) };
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
  expect(options).toMatchObject({ url: 'file:///cache/answers.csv', type: 'text/csv' });
  expect(mockFileContents.get(options.url)).toBe(content);
});
