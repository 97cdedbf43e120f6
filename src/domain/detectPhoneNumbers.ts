import type { TextRange } from './textRange';

const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 15;

// Digit groups joined by a space, dot or dash; a group may be in brackets.
const DIGIT_SEQUENCE = /(?:\(\+?\d{1,5}\)|\+?\d+)(?:[ \u00A0.-]?(?:\(\d{1,5}\)|\d+))*/g;

// Other things that are written as digit groups. They are masked before the search for numbers.
const IBAN = /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b/g;
const ISO_DATE = /(?<![\d+-])[12]\d{3}([-./])(?:0?[1-9]|1[0-2])\1[0-3]?\d(?![-.]?\d)/g;
const LOCAL_DATE =
  /(?<![\d+]|\d[-.])[0-3]?\d(?:([./])[0-3]?\d\1(?:[12]\d)?|-[0-3]?\d-[12]\d)\d{2}(?![-.]?\d)/g;
const YEAR_RANGE = /(?<![\d+]|[\d)][ -])(?:1[5-9]|20)\d{2}-(?:1[5-9]|20)\d{2}(?!-?\d)/g;
const CLOCK_TIME = /\b\d{1,2}:\d{2}(?::\d{2})?\b|(?<![\d.])\d{1,2}\.\d{2}-\d{1,2}\.\d{2}(?!\.?\d)/g;
const DECIMAL_NUMBER = /(?<!\d|[\d)]\.)\d+\.\d+(?!\d|\.\d)/g;
const NON_PHONE_PATTERNS = [IBAN, ISO_DATE, LOCAL_DATE, YEAR_RANGE, CLOCK_TIME, DECIMAL_NUMBER];

const IP_ADDRESS_OR_GROUPED_AMOUNT = /^(?:\d{1,3}(?:\.\d{1,3}){3}|[1-9]\d?(?:\.\d{3})+)$/;
const SINGLE_DIGIT_LIST = /^\d(?: \d)+(?: \d\d)*$/;
// Adjacent characters that make the digits part of a code or an amount.
const CODE_PREFIX = /(?:[A-Za-z_#$€£¥]|[A-Za-z]-)$/;
const CODE_SUFFIX = /^(?:[A-Za-wyz_%€]|x(?!\d)|-[A-Za-z]| ?€|,\d\d(?![\d ]\d))/;

export function maskRanges(text: string, sortedRanges: readonly TextRange[]): string {
  let maskedText = '';
  for (const { startIndex, endIndex } of sortedRanges) {
    maskedText += text.slice(maskedText.length, startIndex) + '\n'.repeat(endIndex - startIndex);
  }
  return maskedText + text.slice(maskedText.length);
}

/** The digits to dial. In "+44 (0)20", the bracketed zero applies to national calls only. */
export function getDialString(phoneNumber: string): string {
  const dialledPart = phoneNumber.includes('+') ? phoneNumber.replace('(0)', '') : phoneNumber;
  return dialledPart.replace(/[^\d+]/g, '');
}

function isPhoneNumber(text: string, { startIndex, endIndex }: TextRange): boolean {
  const candidate = text.slice(startIndex, endIndex);
  if (candidate.length < MIN_DIGIT_COUNT) return false;
  const digitCount = getDialString(candidate).replace('+', '').length;
  if (digitCount < MIN_DIGIT_COUNT || digitCount > MAX_DIGIT_COUNT) return false;
  if (IP_ADDRESS_OR_GROUPED_AMOUNT.test(candidate) || SINGLE_DIGIT_LIST.test(candidate))
    return false;

  const textBefore = text.slice(Math.max(0, startIndex - 2), startIndex);
  const continuesCode = /^\d/.test(candidate) && CODE_PREFIX.test(textBefore);
  return !continuesCode && !CODE_SUFFIX.test(text.slice(endIndex, endIndex + 5));
}

export function detectPhoneNumbers(text: string): TextRange[] {
  let maskedText = text;
  for (const pattern of NON_PHONE_PATTERNS) {
    maskedText = maskedText.replace(pattern, (match) => '\n'.repeat(match.length));
  }
  return [...maskedText.matchAll(DIGIT_SEQUENCE)]
    .map((match) => ({ startIndex: match.index, endIndex: match.index + match[0].length }))
    .filter((range) => isPhoneNumber(maskedText, range));
}
