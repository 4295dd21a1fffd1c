const DIGIT_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const MODULUS = 89;
// The two leading check digits range from 11 to 99.
const ABN_PATTERN = /^(1[1-9]|[2-9]\d)\d{9}$/;

/** Whether `text` is an Australian Business Number with a correct checksum. Spaces are ignored. */
export function isValidAbn(text: string): boolean {
  const digits = text.replace(/\s/g, '');
  const weightedSum = DIGIT_WEIGHTS.reduce((sum, weight, index) => sum + weight * Number(digits[index]), 0);
  // The algorithm subtracts 1 from the first digit, whose weight is 10.
  return ABN_PATTERN.test(digits) && (weightedSum - 10) % MODULUS === 0;
}
