import axios, {type AxiosInstance} from 'axios';
import type {BuildConfiguration} from './buildConfiguration';

const REQUEST_TIMEOUT_MS = 10_000;

/** Use it through `BackendClient`, which adds the session and converts errors. */
export type HttpClient = AxiosInstance;

export function createHttpClient({serverUrl}: BuildConfiguration): HttpClient {
  return axios.create({baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS});
}
