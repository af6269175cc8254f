import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { realFiles } from '@/lib/device/files/realFiles';
import { realPermissions } from '@/lib/device/permissions/realPermissions';
import { storagePrefixes } from '@/services/storagePrefixes';

// The file system is Expo's own in-memory one. What opens a window of the system is answered here.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const LIMITED = { ...GRANTED, accessPrivileges: 'limited' };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const CANCELLED = { canceled: true, assets: null };

const { own, cache, everything } = storagePrefixes('mina');
const request = {
  url: 'https://madang.test/attachments',
  headers: { authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress() {},
};
const pick = (source) => realFiles.pick(source, { multiple: true });

function fileOnPhone(name) {
  const file = new File(Paths.cache, 'picked');
  file.write('Ledger');
  return { uri: file.uri, name, mime: 'text/plain', sizeBytes: 6 };
}

afterEach(() => jest.restoreAllMocks());

test('the file picker gives composed names and true sizes, nothing when cancelled, and its failure', async () => {
  const file = fileOnPhone('계약서.txt');
  const asset = { uri: file.uri, name: file.name.normalize('NFD'), mimeType: file.mime };
  getDocumentAsync
    .mockResolvedValueOnce({ assets: [asset] })
    .mockResolvedValueOnce(CANCELLED)
    .mockRejectedValueOnce(new Error('Unreadable'));

  expect(await pick('file')).toEqual([file]);
  expect(await pick('file')).toEqual([]);
  await expect(pick('file')).rejects.toThrow('Unreadable');
});

describe.each([
  ['photo', ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync],
  ['camera', ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync],
])('the %s picker', (source, ask, launch) => {
  const picked = () => ({ assets: [{ uri: fileOnPhone().uri, fileName: null, mimeType: 'image/jpeg' }] });
  const photo = { name: 'picked', sizeBytes: 6, isPhoto: true };

  test.each([
    ['granted', GRANTED, picked, [photo]],
    ['limited', LIMITED, picked, [photo]],
    ['denied', DENIED, picked, []],
    ['cancelled', GRANTED, () => CANCELLED, []],
  ])('when %s', async (_case, answer, result, files) => {
    ask.mockResolvedValue(answer);
    launch.mockResolvedValue(result());
    expect(await pick(source)).toMatchObject(files);
  });

  test('when it fails', async () => {
    ask.mockResolvedValue(GRANTED);
    launch.mockRejectedValue(new Error('Not available'));
    await expect(pick(source)).rejects.toThrow('Not available');
  });
});

test('the copies that the pickers made are removed, and nothing else in the cache', async () => {
  const files = ['DocumentPicker', 'ImagePicker', 'files'].map((folder) => new File(Paths.cache, folder, 'copy.jpg'));
  for (const file of files) file.create({ intermediates: true });
  await realFiles.clearPicked();
  expect(files.map(({ exists }) => exists)).toEqual([false, false, true]);
});

test.each([
  ['a refusal stays denied', DENIED, 'denied'],
  ['"Only this time" is asked for again once it has run out', GRANTED, 'notAsked'],
])('%s', async (_case, answer, status) => {
  await AsyncStorage.clear();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(answer);
  await realPermissions.request('camera');
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(DENIED);
  expect(await realPermissions.status('camera')).toBe(status);
});

test("unsent files lie outside the system's cache, and signing out removes them with the downloads", async () => {
  const keys = [`${own}files/1/content`, `${cache}files/full/2/content`];
  await realFiles.keep(keys[0], fileOnPhone('ledger.txt'));
  expect(await realFiles.download(keys[1], request)).toEqual({ status: 200 });

  const [kept, downloaded] = await Promise.all(keys.map(realFiles.find));
  expect(kept).toContain(Paths.document.uri);
  expect(await new File(kept).text()).toBe('Ledger');
  expect(downloaded).toContain(Paths.cache.uri);
  await realFiles.clear(everything);
  expect(await Promise.all(keys.map(realFiles.find))).toEqual([null, null]);
});

test.each([
  ['response has status 404', { status: 404 }],
  ['response has status: 401', { status: 401 }],
  ['unexpected end of stream', 'rejected'],
])('a download that ends with "%s" leaves no file', async (message, outcome) => {
  let partial;
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, target) => {
    partial = target;
    partial.write('Half');
    throw new Error(message);
  });
  const key = `${cache}files/full/3/content`;

  expect(await realFiles.download(key, request).catch(() => 'rejected')).toEqual(outcome);
  expect([partial.exists, await realFiles.find(key)]).toEqual([false, null]);
});

test('an upload is a form with the field "file", and a refusal comes back as a reply', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 413, body: '{}' });
  expect(await realFiles.upload(fileOnPhone('ledger.txt'), request)).toEqual({ status: 413, text: '{}' });
  expect(upload.mock.calls).toMatchObject([
    [request.url, { uploadType: UploadType.MULTIPART, fieldName: 'file', headers: request.headers }],
  ]);
});

test('saving overwrites nothing, can be cancelled, and passes on a failure', async () => {
  const folder = new Directory(Paths.document, 'Downloads');
  folder.create();
  const pickFolder = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
  const created = jest.spyOn(folder, 'createFile');
  const save = () => realFiles.save(fileOnPhone('ledger.txt'));

  expect([await save(), await save()]).toEqual([true, true]);
  pickFolder.mockRejectedValue(new Error('The file picker was cancelled by the user'));
  expect(await save()).toBe(false);
  pickFolder.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(save()).rejects.toThrow('No Activity');
  expect(created.mock.calls.map(([name]) => name)).toEqual(['ledger.txt', 'ledger (1).txt']);
  expect(await new File(folder, 'ledger.txt').text()).toBe('Ledger');
});

test('a file is shared under its own name, at an address that Android accepts', async () => {
  const name = '[한울] 계약서 100% #2|최종.txt';
  await realFiles.share(fileOnPhone(name));

  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:[\w/%.]+$/);
  expect([new File(uri).name, await new File(uri).text()]).toEqual([name, 'Ledger']);
});
