import {
  type ApiClient,
  createApiClient,
  getData,
} from '../../src/services/apiClient';
import type {Credentials} from '../../src/services/session';
import {fetchMessages, findSignInCode} from '../mailbox/client';
import type {BackendUrls} from './backend';
import {waitUntil} from './waitUntil';

export interface Account extends Credentials {
  /** The app's own typed client, signed in. It throws `ApiError` unless the status is 2xx. */
  api: ApiClient;
  email: string;
}

/** Waits until `email` has received more than `previousCount` messages, and returns the newest code. */
export function waitForSignInCode(
  mailboxUrl: string,
  email: string,
  previousCount = 0,
): Promise<string> {
  return waitUntil(`a sign-in code for ${email}`, async () => {
    const messages = await fetchMessages(mailboxUrl, email);
    const [newestMessage] = messages.slice(0, messages.length - previousCount);
    return newestMessage && findSignInCode(newestMessage);
  });
}

/** Signs in as a rider does: with the code that the server sends to the mailbox. */
export async function signIn(
  {apiUrl, mailboxUrl}: BackendUrls,
  email: string,
): Promise<Account> {
  let token: string | null = null;
  const api = createApiClient({
    baseUrl: apiUrl,
    getToken: () => token,
    onUnauthorized() {},
  });
  const previousMessages = await fetchMessages(mailboxUrl, email);
  await api.POST('/auth/code', {body: {email}});
  const code = await waitForSignInCode(
    mailboxUrl,
    email,
    previousMessages.length,
  );
  const session = await getData(
    api.POST('/auth/verify', {body: {email, code}}),
  );
  token = session.token;
  return {api, email, token, userId: session.userId};
}
