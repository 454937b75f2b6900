import { object, string, type InferType } from 'yup';
import { atLeast, atMost, httpsLink, line, paragraphs, required, rule, text } from './fields';
import { limits, textLimits } from './limits';

const emailShape = string().email();
const isEmail = (value: string): boolean => emailShape.isValidSync(value) && /@.+\./.test(value);
const isCode = (value: string): boolean => value.length === limits.codeDigits && !/\D/.test(value);

const email = required(
  text((typed) => typed.trim().toLowerCase())
    .test(atMost(textLimits.email))
    .test(rule('not_email', isEmail)),
);

export const codeRequestRules = object({ email });

export const signInRules = object({
  email,
  code: required(text((typed) => typed.replace(/[\s-]/g, '')).test(rule('not_code', isCode))),
});

export const organizerRules = object({
  display_name: required(line(textLimits.display_name).test(atLeast(textLimits.display_name))),
  city_id: required(text()),
  bio: paragraphs(textLimits.bio),
  logo_url: text(),
  contact_url: httpsLink(textLimits.contact_url),
});

export type OrganizerInput = InferType<typeof organizerRules>;
