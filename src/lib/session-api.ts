import { api } from './api';

export const OAUTH_CLIENT_ID = 'rideshare-app';

type CodeGrant = { code: string; codeVerifier: string; redirectUri: string };

export async function exchangeCode(grant: CodeGrant): Promise<string> {
  const form = {
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  };
  const { data } = await api.post<{ access_token: string }>('/auth/session', form, {
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
  });
  return data.access_token;
}

export async function revokeSession(token: string): Promise<void> {
  await api.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
}
