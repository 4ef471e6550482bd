import { Agent } from 'node:http';

import axios from 'axios';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Keeps no connection open, since a server that restarts would reset it in the next call. */
const httpAgent = new Agent();

/** `get(path)`, `post(path, body)` and so on, each of which is `send(METHOD, path, body)`. */
export function clientOver(send) {
  const calls = METHODS.map((name) => [name, (path, body) => send(name.toUpperCase(), path, body)]);
  return { send, ...Object.fromEntries(calls) };
}

export function bearer(token) {
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Calls resolve to `{ status, headers, body }`. */
export function httpClient(baseURL, token) {
  const headers = { ...bearer(token), 'content-type': 'application/json' };
  const settings = { baseURL, headers, httpAgent, proxy: false, validateStatus: null };
  return clientOver(async (method, url, data) => {
    const answer = await axios({ ...settings, method, url, data });
    return { status: answer.status, headers: answer.headers, body: answer.data };
  });
}

/** The same client, but its calls resolve to the body, and throw on any refusal. */
export function strict(client) {
  return clientOver(async (method, path, payload) => {
    const { status, body } = await client.send(method, path, payload);
    if (status < 400) return body;
    throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
  });
}
