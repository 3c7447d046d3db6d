import en from '../../locales/en.json';

type KnownErrorCode = keyof typeof en.errors;

function isKnownErrorCode(errorCode: string): errorCode is KnownErrorCode {
  return Object.hasOwn(en.errors, errorCode);
}

/** Returns the translation key for a server or validation `errorCode`. */
export function getErrorMessageKey(
  errorCode: string,
): `errors.${KnownErrorCode}` {
  return isKnownErrorCode(errorCode) ? `errors.${errorCode}` : 'errors.unknown';
}
