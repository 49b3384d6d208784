import type { Page } from '@playwright/test';

import { API_URL } from './addresses';

interface ApiRequest {
  data?: object;
  sessionToken?: string;
}

/** Calls the API and returns the JSON body, if there is one. Throws on an error status. */
export async function callApi<Body = void>(
  page: Page,
  method: 'GET' | 'POST' | 'DELETE',
  path: string,
  { data, sessionToken }: ApiRequest = {},
): Promise<Body> {
  const response = await page.request.fetch(`${API_URL}${path}`, {
    method,
    data,
    headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    failOnStatusCode: true,
  });
  return JSON.parse((await response.text()) || 'null');
}
