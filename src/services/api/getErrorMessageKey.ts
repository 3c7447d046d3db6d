import errorMessages from '../../locales/en/errors.json';

type KnownErrorCode = keyof typeof errorMessages;

function isKnownErrorCode(errorCode: string): errorCode is KnownErrorCode {
  return Object.hasOwn(errorMessages, errorCode);
}

/** Returns the translation key for a server or validation `errorCode`. */
export function getErrorMessageKey(
  errorCode: string,
): `errors.${KnownErrorCode}` {
  return isKnownErrorCode(errorCode) ? `errors.${errorCode}` : 'errors.unknown';
}
