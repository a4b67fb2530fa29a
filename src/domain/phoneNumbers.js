import {
  getCountryCallingCode,
  isPossiblePhoneNumber,
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/min';
import { normalizeLine } from './text';

const ERROR_CODES_BY_LENGTH_RESULT = { TOO_SHORT: 'tooShort', TOO_LONG: 'tooLong' };
const MAX_LOCAL_NUMBER_LENGTH = 8;

// People write 00 for + even where the international prefix is another, such as 011 in the US.
function parseText(text, region) {
  const phoneNumber = parsePhoneNumberFromString(text, region);
  return phoneNumber?.isValid()
    ? phoneNumber
    : parsePhoneNumberFromString(text.replace(/^\D*00/, '+'), region);
}

// German numbers have no fixed length, so one without its area code parses as a different number.
// Such a number is short, lacks its country's trunk prefix 0, and has room for three more digits.
function isAreaCodeMissing(text, { countryCallingCode, number }) {
  const digits = parseDigits(text);
  const options = { defaultCallingCode: countryCallingCode };
  return (
    digits.length <= MAX_LOCAL_NUMBER_LENGTH &&
    parsePhoneNumberFromString(`0${digits}`, options)?.number === number &&
    isPossiblePhoneNumber(`${number}000`)
  );
}

function findErrorCode(text, phoneNumber) {
  if (!phoneNumber) {
    return text.trim() === '' ? 'empty' : 'unrecognized';
  }
  if (phoneNumber.ext) {
    return 'hasExtension';
  }
  if (!phoneNumber.isPossible()) {
    const lengthResult = validatePhoneNumberLength(phoneNumber.number);
    return ERROR_CODES_BY_LENGTH_RESULT[lengthResult] ?? 'unrecognized';
  }
  // A remaining 0 is another country's trunk prefix. Other unknown ranges may simply be new.
  if (phoneNumber.nationalNumber.startsWith('0') && !phoneNumber.isValid()) {
    return 'unrecognized';
  }
  return isAreaCodeMissing(text, phoneNumber) ? 'tooShort' : null;
}

/**
 * Reads a phone number as typed in region.
 * @returns {{phone: string} | {errorCode: 'empty' | 'unrecognized' | 'hasExtension' | 'tooShort' | 'tooLong'}}
 *   phone is E.164.
 */
export function parsePhone(text, region) {
  const phoneNumber = parseText(normalizeLine(text), region);
  const errorCode = findErrorCode(text, phoneNumber);
  return errorCode ? { errorCode } : { phone: phoneNumber.number };
}

/** Formats an E.164 number as it is dialled in region. A restored file can hold an unassigned one. */
export function formatPhone(phone, region) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) {
    return phone;
  }
  const isDomestic =
    isSupportedCountry(region) && getCountryCallingCode(region) === phoneNumber.countryCallingCode;
  return isDomestic ? phoneNumber.formatNational() : phoneNumber.formatInternational();
}
