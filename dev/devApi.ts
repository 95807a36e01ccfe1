import axios from 'axios';

import { devAdapters } from './adapters';
import type { SignInResponse } from '../src/api/generated';
import { type Credentials, CREDENTIALS_KEY } from '../src/services/Session';

export interface Demo {
  accounts: { role: string; displayName: string; email: string }[];
  pin: string;
  queueCodes: Record<string, string>;
}

interface Email {
  recipient: string;
  subject: string;
}

const client = axios.create({ baseURL: `${devAdapters.apiUrl}/dev` });

export async function fetchDemo(): Promise<Demo> {
  return (await client.get<Demo>('/demo')).data;
}

export async function fetchEmails(): Promise<Email[]> {
  return (await client.get<Email[]>('/emails')).data;
}

/** Stores a new sign-in for this browser tab and restarts the app with it. */
export async function signInAs(email: string): Promise<void> {
  const { user, ...tokens } = (await client.post<SignInResponse>('/login', { email })).data;
  const credentials: Credentials = { ...tokens, userId: user.id };
  await devAdapters.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  location.reload();
}
