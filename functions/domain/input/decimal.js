const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** `1,000` and `1.000` mean one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a non-negative number typed with a decimal point or a decimal comma.
 * @returns {{ value: number } | { errorCode: 'empty' | 'negative' | 'ambiguous' | 'invalid' }}
 */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return { errorCode: 'empty' };
  if (/^[-−]/.test(trimmedText)) return { errorCode: 'negative' };
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { errorCode: 'ambiguous' };
  const value = Number(trimmedText.replace(',', '.'));
  const isValid = DECIMAL_PATTERN.test(trimmedText) && Number.isFinite(value);
  return isValid ? { value } : { errorCode: 'invalid' };
}

/** Formats a value for a text field, so that `parseDecimal` reads it back: no digit grouping. */
export function formatDecimalInput(value) {
  const text = String(Number(value.toFixed(6)));
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}

/** Returns the user's message for an `errorCode` that `parseDecimal` gave for `text`. */
export function getDecimalErrorMessage(errorCode, text) {
  switch (errorCode) {
    case 'empty':
      return 'Enter a number.';
    case 'negative':
      return 'Enter a number without a minus sign.';
    case 'ambiguous': {
      const [integerDigits, fractionDigits] = text.trim().split(/[.,]/);
      const decimalText = formatDecimalInput(Number(`${integerDigits}.${fractionDigits}`));
      return `“${text.trim()}” can be read in two ways. Write ${integerDigits}${fractionDigits} or ${decimalText}.`;
    }
    default:
      return 'Use only digits and one decimal point or comma, like 2.5.';
  }
}
