import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/** Returns a function that changes the cached list at `queryKey` at once, and refetches it in the background. */
export function useListUpdate<Item>(queryKey: QueryKey): (update: (items: Item[]) => Item[]) => void {
  const queryClient = useQueryClient();
  return function updateList(update) {
    queryClient.setQueryData<Item[]>(queryKey, items => items && update(items));
    queryClient.invalidateQueries({ queryKey });
  };
}
