import {
  API_PREFIX,
  type Api,
  authContract,
  type Credentials,
  contract,
  createHttpClient,
  type HttpClientOptions,
  type MediaPurpose,
  type Photo,
  refusalFromBody,
} from '@tackle/core';

/** Someone who uses a running server over HTTP, for the tests, the demo and the benchmarks. */
export interface ScriptedUser extends Credentials {
  id: string;
  api: Api;
  accessToken(): Promise<string>;
  upload(purpose: MediaPurpose, bytes: Uint8Array): Promise<Photo>;
}

export interface Server {
  url: string;
  /** The server's clock, by which tokens expire. */
  now(): number;
  clientOptions?: HttpClientOptions;
}

const REFRESH_MARGIN_MS = 60_000;

export async function connect(
  server: Server,
  how: 'signUp' | 'signIn',
  credentials: Credentials,
): Promise<ScriptedUser> {
  const auth = createHttpClient(authContract, server.url);
  let tokens = await auth[how](credentials);
  let issuedAt = server.now();

  async function accessToken() {
    if (server.now() > issuedAt + tokens.expiresInMs - REFRESH_MARGIN_MS) {
      tokens = await auth.refresh(tokens);
      issuedAt = server.now();
    }
    return tokens.accessToken;
  }
  const headers = async () => ({ authorization: `Bearer ${await accessToken()}` });
  const api = createHttpClient(contract, server.url, { ...server.clientOptions, headers });

  async function upload(purpose: MediaPurpose, bytes: Uint8Array) {
    const address = `${server.url}${API_PREFIX}/media?purpose=${purpose}`;
    const response = await fetch(address, { method: 'POST', headers: await headers(), body: bytes });
    const body = await response.json();
    if (!response.ok) throw refusalFromBody(body);
    return body as Photo;
  }

  return { ...credentials, id: (await api.accounts.me({})).id, api, accessToken, upload };
}
