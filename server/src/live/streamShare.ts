import type {Response} from 'express';
import noop from 'lodash/noop';
import type {ShareChangeListener} from './shareChangeListener';
import type {ShareReader} from './shareReader';

/** Keeps proxies from closing an idle stream, and lets the page detect a dead one. */
const HEARTBEAT_INTERVAL_MS = 20_000;

interface StreamSources {
  reader: ShareReader;
  changes: ShareChangeListener;
  shutdownSignal: AbortSignal;
}

function formatEvent(name: 'update' | 'ended', data: object): string {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

async function sendUpdate(
  response: Response,
  reader: ShareReader,
): Promise<void> {
  const update = await reader.readUpdate();
  if (update) {
    response.write(formatEvent('update', update));
  } else {
    response.end(formatEvent('ended', {}));
  }
}

/** Sends server-sent events until the share ends, the viewer leaves or the server stops. */
export async function streamShare(
  response: Response,
  {reader, changes, shutdownSignal}: StreamSources,
): Promise<void> {
  let resolveWait: () => void = noop;
  const resumeLoop = (): void => resolveWait();
  const heartbeat = setInterval(resumeLoop, HEARTBEAT_INTERVAL_MS);
  const unsubscribe = changes.subscribe(reader.tokenHash, resumeLoop);
  shutdownSignal.addEventListener('abort', resumeLoop);
  response
    .on('close', resumeLoop)
    .on('drain', resumeLoop)
    .type('text/event-stream')
    // nginx buffers responses by default.
    .set('X-Accel-Buffering', 'no');
  try {
    while (
      !response.writableEnded &&
      !response.destroyed &&
      !shutdownSignal.aborted
    ) {
      // Created before the read, so that a change during the read is not missed.
      const wait = new Promise<void>(resolve => (resolveWait = resolve));
      if (!response.writableNeedDrain) {
        await sendUpdate(response, reader);
        heartbeat.refresh();
      }
      await wait;
    }
    response.end();
  } finally {
    clearInterval(heartbeat);
    unsubscribe();
    shutdownSignal.removeEventListener('abort', resumeLoop);
  }
}
