export const CODE_LENGTH = 6;
/** The server refuses a second code for an address within this time. */
export const RESEND_DELAY_MS = 30_000;

const COMPLETE_CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

export type CodeDelivery = { email: string; sentAtMs: number };

/** Prefers a complete code, so that other numbers in a pasted sentence are ignored. */
function extractDigits(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return (
    COMPLETE_CODE_PATTERN.exec(normalizedText)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

/** Returns the code after the input changes to `text`. Appended digits that do not fit replace `currentCode`. */
export function applyCodeInput(currentCode: string, text: string): string {
  if (!text.startsWith(currentCode)) {
    return extractDigits(text);
  }
  const appendedDigits = extractDigits(text.slice(currentCode.length));
  const combinedCode = currentCode + appendedDigits;
  return combinedCode.length > CODE_LENGTH ? appendedDigits : combinedCode;
}

/** Whether the server refused the code itself, so that sending it again cannot succeed. */
export function isCodeError(errorCode: string | null): boolean {
  return errorCode === 'wrongCode' || errorCode === 'codeExpired';
}
