export interface Invite {
  /** With no slash at the end. */
  server: string;
  code?: string;
}

const REGISTER_PATH = 'app/register';
const ORIGIN = String.raw`((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)`;
const LINK = new RegExp(String.raw`(https?)://${ORIGIN}(?=$|[\s/?#])`, 'i');
const BARE_ADDRESS = new RegExp(String.raw`^()${ORIGIN}(?:/\S*)?$`, 'i');

/** Opens the browser app, and tells a phone app into which it is pasted both the server and the code. */
export const inviteLink = (server: string, code: string): string =>
  `${server.replace(/\/$/, '')}/${REGISTER_PATH}?code=${code}`;

export const phoneAppLink = (server: string, code: string): string =>
  `tam://${REGISTER_PATH}?code=${encodeURIComponent(code)}&server=${encodeURIComponent(server)}`;

/** Reads a server's address, an invite link, or a whole message that holds one. */
export function readInvite(pasted: string): Invite | null {
  const [, scheme, host] = LINK.exec(pasted) ?? BARE_ADDRESS.exec(pasted.trim()) ?? [];
  if (!host) return null;
  return { server: `${scheme || 'https'}://${host}`.toLowerCase(), code: /[?&]code=(\w+)/.exec(pasted)?.[1] };
}
