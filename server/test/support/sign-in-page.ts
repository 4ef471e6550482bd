import { createHash, randomBytes } from 'node:crypto';

export const CALLBACK = 'rideshare://callback';

/** Submits one of the sign-in page's forms. */
export function submitSignInForm(url, fields, verifier = 'unused') {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'rideshare-app',
    redirect_uri: CALLBACK,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'test',
  });
  const body = new URLSearchParams(fields);
  return fetch(`${url}/auth/authorize?${query}`, { method: 'POST', body, redirect: 'manual' });
}

/** Submits the last form of a sign-in, and exchanges the code for a session's token. */
export async function signInThroughPage(url, fields) {
  const verifier = randomBytes(32).toString('base64url');
  const redirect = await submitSignInForm(url, fields, verifier);
  const body = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: 'rideshare-app',
    redirect_uri: CALLBACK,
    code: new URL(redirect.headers.get('location')).searchParams.get('code'),
    code_verifier: verifier,
  });
  return (await (await fetch(`${url}/auth/session`, { method: 'POST', body })).json()).access_token;
}
