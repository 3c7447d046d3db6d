import { useRef } from 'react';
import { normalizeEmail } from '../domain/normalizeEmail';
import { RESEND_DELAY_MS, type CodeDelivery } from '../domain/signInCode';
import { getLocaleFields } from '../services/api/getLocaleFields';
import { requestCode } from '../services/api/sessionApi';
import { useRuntime } from './useRuntime';

/** Returns a function that mails a code. Within the resend delay it returns the previous delivery to that address. */
export function useSendCode(): (emailText: string) => Promise<CodeDelivery> {
  const { apiClient, services } = useRuntime();
  const lastDeliveryRef = useRef<CodeDelivery>(null);

  return async emailText => {
    const email = normalizeEmail(emailText);
    const lastDelivery = lastDeliveryRef.current;
    if (
      lastDelivery?.email === email &&
      services.clock.now() < lastDelivery.sentAtMs + RESEND_DELAY_MS
    ) {
      return lastDelivery;
    }
    const { locale } = getLocaleFields(services.deviceLocale);
    await requestCode(apiClient, { email, locale });
    lastDeliveryRef.current = { email, sentAtMs: services.clock.now() };
    return lastDeliveryRef.current;
  };
}
