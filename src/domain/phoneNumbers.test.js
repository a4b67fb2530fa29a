import { getCountries, getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { formatPhone, parsePhone } from './phoneNumbers';

const WASHINGTON = '+12025550143';
const LONDON = '+442079460958';
const BRITISH_MOBILE = '+447700900123';
const BERLIN = '+4930901820';
const GERMAN_MOBILE = '+4915123456789';

describe('parsePhone', () => {
  it.each([
    ['US', '2025550143', WASHINGTON],
    ['US', '(202) 555-0143', WASHINGTON],
    ['US', '202.555.0143', WASHINGTON],
    ['US', ' 1 (202) 555 0143 ', WASHINGTON],
    ['US', '+1 202-555-0143', WASHINGTON],
    ['US', '001 202 555 0143', WASHINGTON],
    ['US', '011 44 20 7946 0958', LONDON],
    ['US', '0044 20 7946 0958', LONDON],
    ['US', '00 49 30 901820', BERLIN],
    ['GB', '020 7946 0958', LONDON],
    ['GB', '(020) 7946-0958', LONDON],
    ['GB', '+44 (0)20 7946 0958', LONDON],
    ['GB', '(+44) 20 7946 0958', LONDON],
    ['GB', '0044 20 7946 0958', LONDON],
    ['GB', '07700 900123', BRITISH_MOBILE],
    ['GB', '7700 900123', BRITISH_MOBILE],
    ['GB', '00 1 (202) 555-0143', WASHINGTON],
    ['DE', '030 901820', BERLIN],
    ['DE', '(030) 90 18 20', BERLIN],
    ['DE', '030/90182-0', BERLIN],
    ['DE', '+49 (0) 30 / 901820', BERLIN],
    ['DE', '(0049) 30 901820', BERLIN],
    ['DE', '0151 234 567 89', GERMAN_MOBILE],
    ['DE', '+49 0151 23456789', GERMAN_MOBILE],
    ['DE', '0044 7700 900123', BRITISH_MOBILE],
    ['AU', '0011 65 6123 4567', '+6561234567'],
    ['IT', '06 6982 1234', '+390669821234'],
    ['DK', '32 12 34 56', '+4532123456'],
  ])('reads, in %s, "%s" as %s', (region, text, phone) => {
    expect(parsePhone(text, region)).toEqual({ phone });
  });

  it.each([
    ['direction marks', '\u202A+1 (202) 555-0143\u202C'],
    ['non-breaking spaces and hyphens', '(202)\u00A0555\u20110143'],
    ['narrow spaces', '202\u202F555\u20090143'],
    ['full-width digits', '２０２５５５０１４３'],
    ['a label', 'Mobile: 202-555-0143\n'],
    ['a URL scheme', 'tel:+1-202-555-0143'],
  ])('reads a pasted number with %s', (_, text) => {
    expect(parsePhone(text, 'US')).toEqual({ phone: WASHINGTON });
  });

  it('reads an international number in a region without a numbering plan', () => {
    expect(parsePhone('+44 20 7946 0958', 'AQ')).toEqual({ phone: LONDON });
  });

  it.each([
    ['US', '  ', 'empty'],
    ['US', 'Maya', 'unrecognized'],
    ['US', '+999 123 456 789', 'unrecognized'],
    ['US', '030 9018201', 'unrecognized'],
    ['US', '555-0143', 'tooShort'],
    ['US', '911', 'tooShort'],
    ['GB', '946 0958', 'tooShort'],
    ['DE', '901820', 'tooShort'],
    ['US', '020 7946 0958', 'tooLong'],
    ['US', '202-555-0143 ext. 12', 'hasExtension'],
  ])('refuses, in %s, "%s" as %s', (region, text, errorCode) => {
    expect(parsePhone(text, region)).toEqual({ errorCode });
  });

  it('refuses a paste of 100,000 digits', () => {
    expect(parsePhone('2'.repeat(100_000), 'US')).toEqual({ errorCode: 'unrecognized' });
  });
});

describe('formatPhone', () => {
  it.each([
    ['US', WASHINGTON, '(202) 555-0143'],
    ['CA', WASHINGTON, '(202) 555-0143'],
    ['GB', LONDON, '020 7946 0958'],
    ['DE', BERLIN, '030 901820'],
    ['US', LONDON, '+44 20 7946 0958'],
    ['AQ', LONDON, '+44 20 7946 0958'],
    ['US', '+9991234', '+9991234'],
  ])('shows, in %s, %s as "%s"', (region, phone, expectedText) => {
    expect(formatPhone(phone, region)).toBe(expectedText);
  });

  it.each([
    ['at home', country => country],
    ['in Germany', () => 'DE'],
  ])('gives text that parses back, for an example number of every country %s', (_, getRegion) => {
    const failingCountries = getCountries().filter(country => {
      const phone = getExampleNumber(country, examples).number;
      const region = getRegion(country);
      return parsePhone(formatPhone(phone, region), region).phone !== phone;
    });

    expect(failingCountries).toEqual([]);
  });
});
