const NON_PRINTABLE_CHARACTER = /[\u007f-\u009f\u2028\u2029\ufeff\ufffe\uffff]/g;

/** JSON that also escapes the characters which XML or YAML forbids. It is valid YAML too. */
export function stringifyPrintableJson(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_PRINTABLE_CHARACTER,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
