import { useMutation, useQuery } from '@tanstack/react-query';
import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';
import { useTranslation } from 'react-i18next';

import { probeServer } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { env } from '@/lib/env';
import { callbackUrl } from '@/lib/hosted-page';
import { beginSession } from '@/lib/session';
import { exchangeCode, OAUTH_CLIENT_ID } from '@/lib/session-api';

const DISCOVERY = { authorizationEndpoint: `${env.apiUrl}/auth/authorize` };

async function prepareRequest(language: string): Promise<AuthRequest> {
  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri: callbackUrl(),
    extraParams: { ui_locales: language },
  });
  await request.makeAuthUrlAsync(DISCOVERY);
  return request;
}

type Attempt = { request: AuthRequest; outcome: Promise<AuthSessionResult> };

async function finishSignIn({ request, outcome }: Attempt): Promise<void> {
  const result = await outcome;
  if (result.type === 'locked') return;
  const code = result.type === 'success' ? result.params.code : undefined;
  if (!code || !request.codeVerifier) throw new ApiError('unauthorised');
  // The page has just been served, so a verdict of "offline" from before it is out of date.
  await probeServer();
  const { codeVerifier, redirectUri } = request;
  await beginSession(await exchangeCode({ code, codeVerifier, redirectUri }));
}

type SignIn = { signIn: () => void; isReady: boolean; isPending: boolean; hasFailed: boolean };

/** The PKCE challenge is made beforehand, because a browser allows a popup only during a press. */
export function useSignIn(): SignIn {
  const { language } = useTranslation().i18n;
  const prepared = useQuery({
    queryKey: ['sign-in', language],
    queryFn: () => prepareRequest(language),
    staleTime: Infinity,
    gcTime: 0,
  });
  const attempt = useMutation({ mutationFn: finishSignIn, onError: () => void prepared.refetch() });
  const request = prepared.data;

  return {
    signIn: () => request && attempt.mutate({ request, outcome: request.promptAsync(DISCOVERY) }),
    isReady: request !== undefined,
    isPending: attempt.isPending,
    hasFailed: attempt.isError || prepared.isError,
  };
}
