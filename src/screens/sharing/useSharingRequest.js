import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SharingError } from '../../services/sharing/SharingError';

/**
 * Like `useAsyncAction`, but keeps a SharingError's code for the screen to explain. Returns
 * `{ send, isSending, errorCode, clearError }`.
 */
export function useSharingRequest(sendRequest) {
  const [errorCode, setErrorCode] = useState(null);
  const [send, isSending] = useAsyncAction(async (...parameters) => {
    setErrorCode(null);
    try {
      await sendRequest(...parameters);
    } catch (error) {
      if (!(error instanceof SharingError)) throw error;
      if (error.code !== 'cancelled') setErrorCode(error.code);
    }
  });
  return { send, isSending, errorCode, clearError: () => setErrorCode(null) };
}
