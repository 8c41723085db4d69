import { expect, test } from 'vitest';
import { inviteLink, readInvite } from './invite';

test.each([
  [' Work.Example.com ', 'https://work.example.com'],
  ['work.example.com/app/today', 'https://work.example.com'],
  ['HTTP://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['', undefined],
  ['the bakery', undefined],
  ['anna@example.com', undefined],
  ['ftp://example.com', undefined],
  ['https://work.example.com@other.example', undefined],
])('"%s" names the server %s', (pasted, server) => {
  expect(readInvite(pasted)?.server).toBe(server);
});

test('an invite link carries the server and the code, also inside a message', () => {
  const link = inviteLink('https://work.example.com/', 'ACDEFGHJ');
  expect(readInvite(`Join the bakery: ${link}. See you!`)).toEqual({
    server: 'https://work.example.com',
    code: 'ACDEFGHJ',
  });
});
