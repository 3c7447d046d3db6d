import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { selectIsOffline } from '../redux/selectors';
import { getErrorCode } from '../services/api/ApiError';
import type { ApiClient } from '../services/api/createApiClient';
import { useAppSelector } from './useAppSelector';
import { useRuntime } from './useRuntime';

export type OnlineQuery<Data> = {
  /** The last result, which stays during a reload and after a failed one. */
  data: Data | null;
  errorCode: string | null;
  reloadData: () => void;
};

/**
 * Loads server data that is not synced. It reloads when the screen regains focus and when the
 * connection, `reloadKey` or `loadData` changes, so `loadData` must be a stable function.
 */
export function useOnlineQuery<Data>(
  loadData: (client: ApiClient) => Promise<Data>,
  reloadKey?: number,
): OnlineQuery<Data> {
  const { apiClient } = useRuntime();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const [reloadCount, reloadData] = useReducer((count: number) => count + 1, 0);
  const [data, setData] = useState<Data | null>(null);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let isCurrent = true;
    setErrorCode(null);
    loadData(apiClient).then(
      result => isCurrent && setData(result),
      error => isCurrent && setErrorCode(getErrorCode(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [apiClient, loadData, isFocused, isOffline, reloadCount, reloadKey]);

  return { data, errorCode, reloadData };
}
