import type { WebSocket } from '@fastify/websocket';
import { CLOSED_SIGNED_OUT } from '@tam/core/contract/live';
import { Problem } from '@tam/core/contract/problem';
import { z } from 'zod';
import type { Actor, Signal } from '../context';

export interface Sockets {
  accept(socket: WebSocket): void;
  deliver(signal: Signal): void;
  /** Apps reconnect by themselves, and fetch everything again when they do. */
  dropAll(): void;
}

interface Line {
  socket: WebSocket;
  token: string;
}

const GREETING_WAIT_MS = 10_000;
const PING_EVERY_MS = 45_000;
const CLOSED_TRY_AGAIN = 1013;
const greeting = z.object({ token: z.string(), confirm: z.boolean().optional() });

/** The open sockets of this process, by member and by company. */
export function createSockets(authenticate: (token: string) => Promise<Actor>): Sockets {
  const rooms = new Map<string, Set<Line>>();

  function join(room: string, line: Line): void {
    const lines = rooms.get(room) ?? new Set();
    rooms.set(room, lines.add(line));
    line.socket.once('close', () => {
      lines.delete(line);
      if (lines.size === 0) rooms.delete(room);
    });
  }

  function turnAway(socket: WebSocket, error: unknown): void {
    const isTheirFault =
      error instanceof Problem || error instanceof SyntaxError || error instanceof z.ZodError;
    socket.close(isTheirFault ? CLOSED_SIGNED_OUT : CLOSED_TRY_AGAIN);
  }

  async function greet(socket: WebSocket, message: string): Promise<void> {
    const { token, confirm } = greeting.parse(JSON.parse(message));
    const line = { socket, token };
    const actor = await authenticate(token);
    if (socket.readyState !== socket.OPEN) return;
    join(actor.id, line);
    join(actor.companyId, line);
    if (confirm) socket.send(JSON.stringify({ ready: true }));
  }

  return {
    accept(socket) {
      let answered = true;
      const silence = setTimeout(() => socket.close(CLOSED_SIGNED_OUT), GREETING_WAIT_MS);
      const pings = setInterval(() => {
        if (!answered) return socket.terminate();
        answered = false;
        socket.ping();
      }, PING_EVERY_MS);
      socket.on('pong', () => (answered = true));
      socket.once('message', (message: Buffer) => {
        clearTimeout(silence);
        greet(socket, message.toString()).catch((error: unknown) => turnAway(socket, error));
      });
      socket.once('close', () => {
        clearTimeout(silence);
        clearInterval(pings);
      });
    },
    deliver({ companyId, audience, message }) {
      for (const room of new Set(audience === 'everyone' ? [companyId] : audience)) {
        for (const { socket, token } of rooms.get(room) ?? []) {
          if (message === 'recheck') authenticate(token).catch((error: unknown) => turnAway(socket, error));
          else socket.send(JSON.stringify(message));
        }
      }
    },
    dropAll() {
      for (const lines of rooms.values()) for (const { socket } of lines) socket.close(CLOSED_TRY_AGAIN);
    },
  };
}
