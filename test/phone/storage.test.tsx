import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { createMMKV } from 'react-native-mmkv';
import { phoneFiles } from '../../app/adapters/phone/files';
import { openPhoneStorage } from '../../app/adapters/phone/storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('the store is encrypted with one random key that stays in secure storage', () => {
  openPhoneStorage();
  openPhoneStorage();
  const encryptionKey = SecureStore.getItem('store-key');
  expect(encryptionKey).toHaveLength(32);
  expect(createMMKV.mock.calls.flat()).toMatchObject([
    { encryptionKey, encryptionType: 'AES-256' },
    { encryptionKey },
  ]);
});

test('a photo waits in a file until it is removed', async () => {
  const { blobs } = openPhoneStorage();
  await blobs.put('one', btoa('a photo'));
  expect(await blobs.get('one')).toBe(btoa('a photo'));
  await blobs.remove('one');
  expect(await blobs.get('one')).toBeUndefined();
});

test('an export goes to the share sheet under its own name', async () => {
  await phoneFiles.handOver({
    filename: 'march.csv',
    type: 'text/csv; charset=utf-8',
    bytes: new Uint8Array([65]),
  });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/march\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
