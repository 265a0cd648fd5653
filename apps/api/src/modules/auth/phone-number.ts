import { ApiError } from '@notebook/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const HOME_COUNTRY = 'CN';
const TAKES_SMS = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

/** Undoes full-width forms, spaces, dashes, and the invisible marks that come with a number copied from Contacts. */
export function plainDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\p{Cf}\p{Pd}]/gu, '');
}

/** A mobile number as someone typed it, in E.164 form. Without a country code it is a mainland China number. */
export function parsePhone(typed: string): string {
  const text = plainDigits(typed).replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(text, { defaultCountry: HOME_COUNTRY, extract: false });
  if (!phone || phone.ext || !TAKES_SMS.includes(phone.getType() ?? '')) {
    throw new ApiError(
      'invalid-phone',
      'Not a mobile number. Outside mainland China, start with + and the country code',
    );
  }
  return phone.number;
}

export function maskPhone(e164: string): string {
  const { country, countryCallingCode, nationalNumber } = parsePhoneNumberFromString(e164)!;
  const masked = `${nationalNumber.slice(0, -8)}****${nationalNumber.slice(-4)}`;
  return country === HOME_COUNTRY ? masked : `+${countryCallingCode} ${masked}`;
}
