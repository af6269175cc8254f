import { usePathname, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Opens an item of the list at `listPath`. Beside the list, it takes the place of the item that is open. */
export function useOpenDetail(listPath: string) {
  const router = useRouter();
  const isAtList = usePathname() === listPath;
  return useCallback(
    (item: string) => (isAtList ? router.navigate(`${listPath}/${item}`) : router.replace(`${listPath}/${item}`)),
    [isAtList, listPath, router],
  );
}
