import {
  getOfflinePartPath,
  OFFLINE_MANIFEST_PATH,
  type OfflineManifest,
  type OfflineManifestRequest,
  type OfflinePart,
} from '../../contract/offlineMaps';
import {MAP_THEMES} from '../../contract/tiles';
import type {DownloadFailure} from '../domain/offlineMaps/offlineArea';
import {backendApi} from './backendApi';
import type {BackendClient} from './backendClient';
import {BackendError} from './backendError';

/** A part is several megabytes, and the server may have to render it first. */
const PART_TIMEOUT_MS = 120_000;

const FAILURES_BY_CODE: Partial<Record<string, DownloadFailure>> = {
  unreachable: 'connection',
  outsideRegion: 'outsideRegion',
  areaTooLarge: 'tooLarge',
  routeTooLong: 'tooLarge',
};
const FAILURES_BY_STATUS: Partial<Record<number, DownloadFailure>> = {
  401: 'signedOut',
  403: 'notEntitled',
};

export type AreaExtent = Omit<OfflineManifestRequest, 'themes'>;

export function classifyRequestFailure(error: unknown): DownloadFailure {
  if (error instanceof BackendError) {
    return (
      FAILURES_BY_CODE[error.code] ??
      FAILURES_BY_STATUS[error.status ?? 0] ??
      'server'
    );
  }
  return 'server';
}

/** Not an endpoint, because its megabytes must stay out of the store. */
export async function fetchPartArchive(
  backend: BackendClient,
  part: OfflinePart,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const body = await backend.sendRequest<ArrayBuffer>({
    url: getOfflinePartPath(part),
    responseType: 'arraybuffer',
    timeout: PART_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(body);
}

export const {useGetOfflineManifestQuery} = backendApi.injectEndpoints({
  endpoints: build => ({
    getOfflineManifest: build.query<OfflineManifest, AreaExtent>({
      query: extent => ({
        url: OFFLINE_MANIFEST_PATH,
        method: 'POST',
        // The phone can change to the dark theme during a ride.
        data: {...extent, themes: MAP_THEMES},
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
