import { createContext, useContext } from 'react';
import type { DateFormat } from '../i18n/createDateFormat';

export const DateFormatContext = createContext<DateFormat | null>(null);

/** The result changes at local midnight and with the language. */
export function useDateFormat(): DateFormat {
  const dateFormat = useContext(DateFormatContext);
  if (!dateFormat) {
    throw new Error('useDateFormat requires a DateFormatProvider ancestor');
  }
  return dateFormat;
}
