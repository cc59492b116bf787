import type { SnapshotManifest } from '@alpha-gal/api';

import { toRequestError } from '../../../services/index.ts';
import { api, getServices } from '../../../store/index.ts';
import { DownloadError, type DownloadFailure, fetchManifest } from './download-snapshot.ts';

/** The server's snapshot, or the reason why this app cannot use it. */
export type SnapshotOffer = { manifest?: SnapshotManifest; failure?: DownloadFailure };

export const { useGetSnapshotOfferQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSnapshotOffer: build.query<SnapshotOffer, void>({
      async queryFn(_argument, queryApi) {
        try {
          return { data: { manifest: await fetchManifest(getServices(queryApi).http, queryApi.signal) } };
        } catch (error) {
          return error instanceof DownloadError
            ? { data: { failure: error.failure } }
            : { error: toRequestError(error) };
        }
      },
    }),
  }),
});
