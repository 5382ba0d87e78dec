import { z } from 'zod';

export const PAY_PERIODS = ['hour', 'month', 'year'];

/** ISO 4217, with the usual ones first. */
export const CURRENCIES = `
  VND USD JPY KRW CNY TWD THB EUR GBP AUD AED ARS BDT BND BRL CAD CHF CLP COP CZK DKK EGP HKD HUF
  IDR ILS INR KES KHR KWD KZT LAK MAD MMK MNT MOP MXN MYR NGN NOK NZD OMR PEN PHP PKR PLN QAR RON
  RUB SAR SEK SGD TRY UAH UZS ZAR`
  .trim()
  .split(/\s+/);

const MULTIPLES = { '': 1, k: 1e3, nghìn: 1e3, ngàn: 1e3, tr: 1e6, triệu: 1e6, trieu: 1e6, m: 1e6 };

// Dots and commas swap roles between languages, but only thousands come in groups of three.
const AMOUNT = new RegExp(
  String.raw`^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*(?!\2\d))(?:[.,](\d\d?))?\s*(${Object.keys(MULTIPLES).join('|')})$`,
);

function readAmount(typed) {
  if (typeof typed !== 'string' || typed.length > 40) return typed;
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (text === '') return null;
  const [, whole, , fraction = '0', multiple] = text.match(AMOUNT) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${fraction}`) * MULTIPLES[multiple] : typed;
}

/** A number, or text as people type it: "15.000.000", "15,000,000", "15 triệu", "22,50". Blank is null. */
export const payAmount = z.preprocess((typed, context) => {
  const amount = readAmount(typed);
  if (typeof amount === 'string') context.addIssue({ code: 'custom', message: 'bad_amount' });
  return typeof amount === 'number' ? Math.round(amount * 100) / 100 : amount;
}, z.number().min(1).max(99_999_999_999).nullable());

/** What is wrong with a job's pay as a whole, as `[field, code]`. */
export function payProblem({ payMin, payMax, payCurrency }) {
  if (payMin && payMax && payMax < payMin) return ['payMax', 'pay_range_reversed'];
  if ((payMin || payMax) && !payCurrency) return ['payCurrency', 'pay_needs_currency'];
  return undefined;
}
