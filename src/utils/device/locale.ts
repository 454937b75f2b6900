import { countryCodes, type CountryCode } from '../../../contract/types';

export const deviceLocale: string = new Intl.DateTimeFormat().resolvedOptions().locale;

const countryByLanguage: Record<string, CountryCode> = {
  hr: 'HR',
  bs: 'BA',
  sr: 'RS',
  sl: 'SI',
  cnr: 'ME',
};

/** The locale's region if it is one of ours, else its language's, else Croatia. */
export function countryOf(locale: string): CountryCode {
  const [language = '', ...subtags] = locale.split(/[-_]/);
  return countryCodes.find((code) => subtags.includes(code)) ?? countryByLanguage[language] ?? 'HR';
}

export const deviceCountry = countryOf(deviceLocale);

const numbers = new Intl.NumberFormat(deviceLocale);
export const formatNumber = (value: number): string => numbers.format(value);
