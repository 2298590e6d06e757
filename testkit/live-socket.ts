import { EventEmitter, once } from 'node:events';
import { API_PREFIX, type ClientFrame, LIVE_PATH, type ServerFrame, type Topic } from '@tackle/core';
import { WebSocket } from 'ws';
import type { ScriptedUser } from './user';

export interface LiveSocket {
  /** Everything received so far. */
  frames: ServerFrame[];
  closeCode: Promise<number>;
  send(frame: ClientFrame): void;
  sendRaw(data: string | Buffer): void;
  /** Frames arrive in order, so its answer also proves that all sent before it has been received. */
  watch(...topics: string[]): Promise<ServerFrame>;
  /** The first matching frame that no earlier wait has taken. */
  next(matches: (frame: ServerFrame) => boolean): Promise<ServerFrame>;
  stale(topic: Topic): Promise<ServerFrame>;
}

/** A socket that has not said hello yet. It closes with its server. */
export async function openSocket(serverUrl: string): Promise<LiveSocket> {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + API_PREFIX + LIVE_PATH);
  const frames: ServerFrame[] = [];
  const taken = new Set<ServerFrame>();
  const changes = new EventEmitter();
  socket.on('message', (data) => {
    frames.push(JSON.parse(String(data)));
    changes.emit('change');
  });
  socket.on('close', () => changes.emit('change'));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  async function next(matches: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    for (;;) {
      const frame = frames.find((each) => !taken.has(each) && matches(each));
      if (frame) {
        taken.add(frame);
        return frame;
      }
      if (socket.readyState === socket.CLOSED) throw new Error(`The socket closed with ${await closeCode}`);
      await once(changes, 'change');
    }
  }
  const send = (frame: ClientFrame) => socket.send(JSON.stringify(frame));

  return {
    frames,
    closeCode,
    send,
    sendRaw: (data) => socket.send(data),
    watch(...topics) {
      send({ type: 'watch', topics });
      return next((frame) => frame.type === 'watching');
    },
    next,
    stale: (topic) => next((frame) => frame.type === 'stale' && frame.topics.includes(topic)),
  };
}

/** A greeted socket: a user's, or a guest's. */
export async function listen(serverUrl: string, user?: Pick<ScriptedUser, 'accessToken'>): Promise<LiveSocket> {
  const socket = await openSocket(serverUrl);
  socket.send({ type: 'hello', token: await user?.accessToken() });
  await socket.next((frame) => frame.type === 'ready');
  return socket;
}
