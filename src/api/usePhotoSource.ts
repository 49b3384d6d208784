import { useApi } from './ApiContext';

/** Resolves a photo URL that is absolute or, with a leading slash, relative to the API's address. */
export function usePhotoSource(url: string | undefined): { uri: string } | undefined {
  const { baseURL } = useApi();
  if (url === undefined) {
    return undefined;
  }
  return { uri: url.startsWith('/') ? baseURL.replace(/\/$/, '') + url : url };
}
