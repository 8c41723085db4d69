import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

/** Expo's push service on loopback. A token with "gone" in it fails in its ticket, and one with "stale" in its receipt. */
export async function startFakeExpo() {
  const fake = { delivered: [], chunkSizes: [], faults: [] as (number | 'hang' | 'MessageRateExceeded')[] };
  const dead = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } };

  const http = createServer(async (request, response) => {
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    const answer = (status, content) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(content));
    const fault = fake.faults.shift();
    if (fault === 'hang') return;
    if (fault === 'MessageRateExceeded')
      return answer(200, { data: body.map(() => ({ status: 'error', details: { error: fault } })) });
    if (fault) return answer(fault, { errors: [{ code: 'FAULT', message: 'Try later' }] });
    if (request.url.includes('getReceipts')) {
      return answer(200, {
        data: Object.fromEntries(body.ids.map((id) => [id, id.includes('stale') ? dead : { status: 'ok' }])),
      });
    }
    fake.delivered.push(...body);
    fake.chunkSizes.push(body.length);
    answer(200, {
      data: body.map(({ to }) => (to.includes('gone') ? dead : { status: 'ok', id: `ticket for ${to}` })),
    });
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(fake, {
    url: `http://127.0.0.1:${http.address().port}`,
    stop: () => void http.close().closeAllConnections(),
  });
}
