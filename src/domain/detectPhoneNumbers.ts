import type { TextRange } from './textRange';

const MIN_DIGIT_COUNT = 6;
const MAX_DIGIT_COUNT = 15;
// The usual lengths of a number without and with its area code.
const LOCAL_DIGIT_COUNT = 7;
const NATIONAL_DIGIT_COUNT = 10;

// Numbers copied from contact apps and web pages contain these in place of "-" and " ".
const TYPOGRAPHIC_DASH = /[\u2010-\u2013]/g;
const TYPOGRAPHIC_SPACE = /[\u00A0\u2009\u202F]/g;

// Only an area code can be followed by a slash or a spaced dash: "030/1234567", "06 - 12345678".
const AREA_CODE = /(?<![\d/])(?:0|\+\d{1,3} ?)\d{1,4}(?: ?\/ ?| - )(?=(?:\d[ .-]?){5})/;
// Digit groups joined by a space, dot or dash; a group may be in brackets.
const DIGIT_GROUPS = /(?:\(\+?\d{1,5}\)|\+?\d+)(?:[ .-]?(?:\(\d{1,5}\)|\d+))*/;
const DIGIT_SEQUENCE = new RegExp(`(?:${AREA_CODE.source})?${DIGIT_GROUPS.source}`, 'g');

// Other things that are written as digit groups. They are masked before the search for numbers.
const IBAN = /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b/g;
const ISBN = /\b97[89]-\d{1,5}-\d{1,7}-\d{1,7}-\d\b/g;
const ISO_DATE = /(?<![\d+-])[12]\d{3}([-./])(?:0?[1-9]|1[0-2])\1[0-3]?\d(?![-.]?\d)/g;
const LOCAL_DATE =
  /(?<![\d+]|\d[-.])[0-3]?\d(?:([./])[0-3]?\d\1(?:[12]\d)?|-[0-3]?\d-[12]\d)\d{2}(?![-.]?\d)/g;
const YEAR_RANGE = /(?<![\d+]|[\d)][ -])(?:1[5-9]|20)\d{2}-(?:1[5-9]|20)\d{2}(?!-?\d)/g;
const CLOCK_TIME = /\b\d{1,2}:\d{2}(?::\d{2})?\b|(?<![\d.])\d{1,2}\.\d{2}-\d{1,2}\.\d{2}(?!\.?\d)/g;
const HOUR_OF_DAY = /\b\d{1,2}[ap]m\b/gi;
const DECIMAL_NUMBER = /(?<!\d|[\d)]\.|\d\) ?)\d+\.\d+(?!\d|\.\d)/g;
const NON_PHONE_PATTERNS = [
  IBAN,
  ISBN,
  ISO_DATE,
  LOCAL_DATE,
  YEAR_RANGE,
  CLOCK_TIME,
  HOUR_OF_DAY,
  DECIMAL_NUMBER,
];

const IP_ADDRESS_OR_GROUPED_AMOUNT = /^(?:\d{1,3}(?:\.\d{1,3}){3}|[1-9]\d?(?:\.\d{3})+)$/;
const ROUND_AMOUNT = /^(?:[1-9]\d\d|[1-9]\d? \d{3}) 000$/;
const SINGLE_DIGIT_LIST = /^\d(?: \d)+(?: \d\d)*$/;
const NON_PHONE_CANDIDATES = [IP_ADDRESS_OR_GROUPED_AMOUNT, ROUND_AMOUNT, SINGLE_DIGIT_LIST];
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

function countDigits(text: string): number {
  return getDialString(text).replace('+', '').length;
}

/** Whether nextGroup, after a space, is too unlikely a continuation of the number so far. */
function endsBeforeGroup(
  phoneNumber: string,
  nextGroup: string,
  isSequenceTooLong: boolean,
): boolean {
  const digitCount = countDigits(phoneNumber);
  if (digitCount < LOCAL_DIGIT_COUNT) return false;
  const lastGroupDigitCount = countDigits(phoneNumber.slice(phoneNumber.lastIndexOf(' ') + 1));
  const nextGroupDigitCount = countDigits(nextGroup);
  const hasAreaCode = digitCount >= NATIONAL_DIGIT_COUNT;

  if (nextGroup.startsWith('(')) return true;
  if (nextGroupDigitCount === 1) return lastGroupDigitCount > 2;
  if (lastGroupDigitCount >= LOCAL_DIGIT_COUNT) {
    return hasAreaCode || nextGroupDigitCount >= LOCAL_DIGIT_COUNT;
  }
  return (
    isSequenceTooLong && hasAreaCode && /^[+0(]/.test(phoneNumber) && nextGroup.startsWith('0')
  );
}

/** Separates a number from a second number, or from a count, that follows it after a space. */
function splitDigitSequence(sequence: string, sequenceIndex: number): TextRange[] {
  const isSequenceTooLong = countDigits(sequence) > MAX_DIGIT_COUNT;
  const ranges: TextRange[] = [];
  let startOffset = 0;
  for (const { 0: spacedGroup, index: spaceOffset } of sequence.matchAll(/ [^ ]+/g)) {
    const phoneNumber = sequence.slice(startOffset, spaceOffset);
    // The rest is not a number. Stopping here also keeps the time linear.
    if (countDigits(phoneNumber) > MAX_DIGIT_COUNT) break;
    if (!endsBeforeGroup(phoneNumber, spacedGroup.slice(1), isSequenceTooLong)) continue;
    ranges.push({ startIndex: sequenceIndex + startOffset, endIndex: sequenceIndex + spaceOffset });
    startOffset = spaceOffset + 1;
  }
  ranges.push({
    startIndex: sequenceIndex + startOffset,
    endIndex: sequenceIndex + sequence.length,
  });
  return ranges;
}

function isPhoneNumber(text: string, { startIndex, endIndex }: TextRange): boolean {
  const candidate = text.slice(startIndex, endIndex);
  const digitCount = countDigits(candidate);
  if (digitCount < MIN_DIGIT_COUNT || digitCount > MAX_DIGIT_COUNT) return false;
  if (NON_PHONE_CANDIDATES.some((pattern) => pattern.test(candidate))) return false;

  const textBefore = text.slice(Math.max(0, startIndex - 2), startIndex);
  const continuesCode = /^\d/.test(candidate) && CODE_PREFIX.test(textBefore);
  return !continuesCode && !CODE_SUFFIX.test(text.slice(endIndex, endIndex + 5));
}

export function detectPhoneNumbers(text: string): TextRange[] {
  let maskedText = text.replace(TYPOGRAPHIC_DASH, '-').replace(TYPOGRAPHIC_SPACE, ' ');
  for (const pattern of NON_PHONE_PATTERNS) {
    maskedText = maskedText.replace(pattern, (match) => '\n'.repeat(match.length));
  }
  return [...maskedText.matchAll(DIGIT_SEQUENCE)]
    .filter((match) => match[0].length >= MIN_DIGIT_COUNT)
    .flatMap((match) => splitDigitSequence(match[0], match.index))
    .filter((range) => isPhoneNumber(maskedText, range));
}
