import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, getErrorCode } from '../services/api/ApiError';
import { getErrorMessageKey } from '../services/api/getErrorMessageKey';
import { useServices } from './useServices';

type OnlineAction = {
  isPending: boolean;
  errorCode: string | null;
  /** The localised message for `errorCode`. */
  error: string | null;
  /** Never rejects. A call is ignored while an earlier one is pending. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  clearError: () => void;
};

/** Tracks the pending and error state of an action that needs the server and is not queued offline. */
export function useOnlineAction(): OnlineAction {
  const { t } = useTranslation();
  const { logError } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);
  // Two events can arrive before `isPending` renders.
  const isPendingRef = useRef(false);

  const runAction: OnlineAction['runAction'] = async action => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await action();
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logError('Online action failed', error);
      }
      setErrorCode(getErrorCode(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return {
    isPending,
    errorCode,
    error: errorCode && t(getErrorMessageKey(errorCode)),
    runAction,
    clearError: () => setErrorCode(null),
  };
}
