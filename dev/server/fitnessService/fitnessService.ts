import express from 'express';
import multer from 'multer';
import type {ServiceConfiguration} from '../../../server/src/services/serviceConfiguration';
import {listServiceSegments} from '../../region/demoSegments';
import {type LocalServer, startLocalServer} from '../loopback';
import {
  AuthorizationServer,
  CLIENT_ID,
  CLIENT_SECRET,
} from './authorizationServer';

interface FitnessServiceState {
  authorizationServer: AuthorizationServer;
  /** Duplicates are kept, so that a test can detect them. */
  uploads: {fields: Record<string, string>; content: Buffer}[];
  /** If set, the status with which every upload fails. */
  uploadErrorStatus?: number;
  /** The response body at `segmentsUrl`. */
  segments: unknown;
}

export type FitnessServiceServer = LocalServer & FitnessServiceState;

/** A stand-in for a fitness service with OAuth 2.0, a multipart upload and segments. */
export async function startFitnessService(): Promise<FitnessServiceServer> {
  const authorizationServer = new AuthorizationServer();
  const state: FitnessServiceState = {
    authorizationServer,
    uploads: [],
    segments: listServiceSegments(),
  };
  const app = express();
  app.use('/oauth', authorizationServer.createRouter());
  app.use(authorizationServer.requireAccessToken);
  app.post('/uploads', multer().single('file'), ({body, file}, response) => {
    if (state.uploadErrorStatus || !file || body.data_type !== 'fit') {
      response.sendStatus(state.uploadErrorStatus ?? 400);
      return;
    }
    state.uploads.push({fields: {...body}, content: file.buffer});
    response.status(201).json({id: String(state.uploads.length)});
  });
  app.get('/segments', (_request, response) => {
    response.json(state.segments);
  });
  return Object.assign(state, await startLocalServer(app));
}

export function createServiceConfiguration({
  url,
}: FitnessServiceServer): ServiceConfiguration {
  return {
    id: 'trailbook',
    name: 'Trailbook',
    authorizationUrl: `${url}/oauth/authorize`,
    tokenUrl: `${url}/oauth/token`,
    revocationUrl: `${url}/oauth/revoke`,
    uploadUrl: `${url}/uploads`,
    segmentsUrl: `${url}/segments`,
    scope: 'read write',
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    formFields: {data_type: 'fit', name: '{name}'},
  };
}
