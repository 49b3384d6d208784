/**
 * Keeps the data of selected queries in AsyncStorage, so that they open offline after a cold start.
 * Each query has a row of its own, because Android cannot read a row larger than 2 MB.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, partialMatchKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';

const PERSISTED_KEY_MARKER = 'persisted';
const STORAGE_KEY_PREFIX = 'farewing.query:';
/** When a persisted response changes incompatibly, increment this and convert the older rows in `readRow`. */
const ROW_VERSION = 1;

interface Row {
  version: number;
  updatedAt: number;
  data: unknown;
}

/** A query opts in by using this key. `accountId` is null for public data, which outlives a sign-out. */
export function buildPersistedKey(accountId: string | null, ...parts: (string | number)[]): QueryKey {
  return [PERSISTED_KEY_MARKER, accountId, ...parts];
}

async function readRow(queryHash: string): Promise<Row | null> {
  const row: Row | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY_PREFIX + queryHash)) ?? 'null');
  return row?.version === ROW_VERSION ? row : null;
}

async function restoreQuery(query: Query): Promise<void> {
  const row = await readRow(query.queryHash);
  if (row && query.state.data === undefined) {
    query.setState({
      data: row.data,
      dataUpdatedAt: row.updatedAt,
      status: query.state.error ? 'error' : 'success',
    });
  }
}

function saveQuery({ queryHash, state }: Query): Promise<void> {
  const row: Row = { version: ROW_VERSION, updatedAt: state.dataUpdatedAt, data: state.data };
  return AsyncStorage.setItem(STORAGE_KEY_PREFIX + queryHash, JSON.stringify(row));
}

function reportStorageError(error: unknown): void {
  console.warn('Cannot access the row of a persisted query', error);
}

/** Saves each new value, and restores a query when it is used without data, so that start-up reads nothing. */
export function enableQueryPersistence(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe(event => {
    if (event.query.queryKey[0] !== PERSISTED_KEY_MARKER) {
      return;
    }
    const actionType = event.type === 'updated' ? event.action.type : event.type;
    if (actionType === 'success') {
      saveQuery(event.query).catch(reportStorageError);
    } else if (['observerAdded', 'fetch'].includes(actionType) && event.query.state.data === undefined) {
      restoreQuery(event.query).catch(reportStorageError);
    }
  });
}

/** Reads a query outside React: from memory, or else from storage. Returns null if it has never had data. */
export async function loadPersistedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<{ data: Data; updatedAt: number } | null> {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data !== undefined) {
    return { data: state.data, updatedAt: state.dataUpdatedAt };
  }
  const row = await readRow(hashKey(queryKey));
  return row && { data: row.data as Data, updatedAt: row.updatedAt };
}

/** Removes the queries under `keyPrefix` that satisfy `shouldRemove`, from memory and from storage. */
export async function removePersistedQueries(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  shouldRemove: (queryKey: QueryKey) => boolean = () => true,
): Promise<void> {
  const isMatch = (queryKey: QueryKey) => partialMatchKey(queryKey, keyPrefix) && shouldRemove(queryKey);
  queryClient.removeQueries({ predicate: query => isMatch(query.queryKey) });
  const storageKeys = (await AsyncStorage.getAllKeys()).filter(
    key => key.startsWith(STORAGE_KEY_PREFIX) && isMatch(JSON.parse(key.slice(STORAGE_KEY_PREFIX.length))),
  );
  await Promise.all(storageKeys.map(key => AsyncStorage.removeItem(key)));
}

export function removeAccountQueries({
  queryClient,
  accountId,
}: {
  queryClient: QueryClient;
  accountId: string;
}): Promise<void> {
  return removePersistedQueries(queryClient, buildPersistedKey(accountId));
}
