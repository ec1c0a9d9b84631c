const BENGALI_DIGITS = '০১২৩৪৫৬৭৮৯';

export const toLatinDigits = (text: string) =>
  text.replace(/[০-৯]/g, (digit) => String(BENGALI_DIGITS.indexOf(digit)));

export const toBengaliDigits = (value: string | number) =>
  String(value).replace(/\d/g, (digit) => BENGALI_DIGITS.charAt(Number(digit)));
