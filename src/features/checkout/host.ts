/** React Native's `URL.host` takes an `@` in the query for the end of a user name, and returns a wrong host. */
export function getHost(url: string): string | undefined {
  return /^https:\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i.exec(url)?.[1];
}
