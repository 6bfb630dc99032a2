import { describe, expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { DateControl } from '@/platform/DateControl';
import { forgetSharedFiles, printToPdf, shareFile, viewFile } from '@/platform/files';
import { watchIncomingLinks } from '@/platform/links';
import { pickDocument, pickImage } from '@/platform/pickers';
import { getPushToken } from '@/platform/push';
import { constants } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: () => ({ remove() {} }) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async () => ({ data: 'ExponentPushToken[sample]' }),
}));

const lastShared = () => new File(Sharing.shareAsync.mock.lastCall[0]);

const isAndroid = Platform.OS === 'android';

describe('files', () => {
  const pdf = { bytes: new TextEncoder().encode('%PDF').buffer, name: 'INV-1.pdf', mimeType: 'application/pdf' };

  it('shows a file in a viewer on Android, and in the share sheet on iOS', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValueOnce('content://sample/INV-1.pdf');
    startActivityAsync.mockReset().mockResolvedValue({ resultCode: 0 });
    Sharing.shareAsync.mockClear();
    await viewFile(pdf);
    const intent = ['android.intent.action.VIEW', { data: 'content://sample/INV-1.pdf', type: pdf.mimeType, flags: 1 }];
    expect(startActivityAsync.mock.calls).toEqual(isAndroid ? [intent] : []);
    expect(Sharing.shareAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it('offers the share sheet where no app can show the file', async () => {
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await viewFile({ ...pdf, name: 'unseen.pdf' });
    expect(lastShared().name).toBe('unseen.pdf');
  });

  it('shares the newest bytes under a safe name, and forgets them at sign-out', async () => {
    for (const text of ['older', 'newer']) {
      await shareFile({
        bytes: new TextEncoder().encode(text).buffer,
        name: 'INV/2027/1.pdf',
        mimeType: 'application/pdf',
      });
    }
    expect(lastShared().name).toBe('INV-2027-1.pdf');
    expect(await lastShared().text()).toBe('newer');
    forgetSharedFiles();
    expect(lastShared().exists).toBe(false);
  });

  it('prints HTML and shares the PDF under its own name', async () => {
    Print.printToFileAsync.mockImplementation(async ({ html }) => {
      const printed = new File(Paths.cache, 'printed.pdf');
      printed.write(`PDF of ${html}`);
      return { uri: printed.uri };
    });
    startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await printToPdf({ html: '<p>Revenue</p>', name: 'revenue.pdf' });
    expect(lastShared().name).toBe('revenue.pdf');
    expect(await lastShared().text()).toBe('PDF of <p>Revenue</p>');
  });
});

describe('pickers', () => {
  it('names an image that comes without a name', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cache/a.jpg', mimeType: 'image/jpeg' }],
    });
    expect((await pickImage()).part).toEqual({ uri: 'file:///cache/a.jpg', name: 'a.jpg', type: 'image/jpeg' });
  });

  // The names are those that each platform's picker gives a HEIC or WebP photo that it has written again.
  it.each(['heic', 'webp'])('describes a %s photo as the JPEG that it has become', async (format) => {
    const copy = new File(Paths.cache, format === 'heic' ? 'copy.jpeg' : 'copy.webp');
    copy.write('12345');
    const given = isAndroid
      ? { fileName: `IMG_1.${format}`, mimeType: `image/${format}`, fileSize: 2 }
      : { fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', fileSize: 5 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: copy.uri, ...given }] });
    expect(await pickImage()).toMatchObject({ size: 5, part: { name: 'IMG_1.jpg', type: 'image/jpeg' } });
  });

  it('answers null when the user cancels', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickDocument()).toBeNull();
  });

  it('picks the same calendar day in any time zone', () => {
    const onChange = jest.fn();
    render(
      <DateControl
        mode="date"
        value="2027-01-31"
        label="Due"
        text="Jan 31"
        timeZone="Pacific/Auckland"
        onChange={onChange}
      />,
    );
    if (Platform.OS === 'android') fireEvent.press(screen.getByRole('button'));
    const picker =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-31T12:00:00Z') });
    picker.onValueChange({}, new Date('2027-02-01T12:00:00Z'));
    expect(onChange).toHaveBeenCalledWith('2027-02-01');
  });
});

describe('push', () => {
  it('asks for nothing without an EAS project', async () => {
    expect(await getPushToken()).toBeNull();
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'ExponentPushToken[sample]'],
    [false, null],
  ])('with permission %s answers %s', async (granted, token) => {
    constants.expoConfig.extra.eas = { projectId: 'sample' };
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
    expect(await getPushToken()).toBe(token);
  });
});

it.each([
  'businesssuite://join?code=1',
  'businesssuite:///join?code=1',
  'https://suite.example/join?code=1',
  'exp://10.0.0.2:8081/--/join?code=1',
])('reads the path of the link %s', (url) => {
  const onPath = jest.fn();
  Linking.getLinkingURL.mockReturnValue(url);
  watchIncomingLinks(onPath);
  expect(onPath).toHaveBeenCalledWith('/join?code=1');
});
