import { t } from '../i18n';
import { RANGE } from './limits';
import { rounded } from './rounding';
import { inRange, numberText, readNumber, refused, type Reading } from './typedNumber';
import { amountText } from './wording';

const PARTS = {
  hours: { seconds: 3600, unit: /^(h|hrs?|hours?)$/ },
  minutes: { seconds: 60, unit: /^(m|mins?|minutes?|['’])$/ },
  seconds: { seconds: 1, unit: /^(s|secs?|seconds?|["”])$/ },
};

type Part = keyof typeof PARTS;

const NAMES = Object.keys(PARTS) as Part[];

/** "2:30" in seconds: hours and minutes in Hours or with an "h", else minutes and seconds. */
function readClock(part: Part, text: string): number | null {
  const [, large, small, unit] = /^(\d{1,4}):([0-5]\d(?:[.,]\d+)?)\s*(.*)$/.exec(numberText(text)) ?? [];
  const named = unit ? NAMES.find((name) => PARTS[name].unit.test(unit)) : part;
  if (!large || !small || !named) return null;
  return (Number(large) * 60 + Number(small.replace(',', '.'))) * (named === 'hours' ? 60 : 1);
}

function readPart(part: Part, text: string): Reading & { isClock?: boolean } {
  const clock = readClock(part, text);
  if (clock !== null) return { value: clock, isClock: true };
  const label = t(`field.${part}`);
  const reading = readNumber(label, text, [[PARTS[part].unit]]);
  if (reading.value === null) return reading;
  // 3.30 minutes could be 3:30 or 3:18.
  if (part !== 'seconds' && !Number.isInteger(reading.value)) return refused(t('problem.whole', { label }));
  return { value: reading.value * PARTS[part].seconds };
}

/** In whole seconds, halves rounded up. Parts may overflow (210 seconds), and one may hold a whole "2:30". */
export function readTime(typed: Record<Part, string>): Reading {
  const parts = NAMES.map((part) => readPart(part, typed[part]));
  const faulty = parts.find(({ problem }) => problem);
  if (faulty) return faulty;
  const given = parts.filter(({ value }) => value);
  if (given.length > 1 && given.some(({ isClock }) => isClock)) return refused(t('problem.timeTwice'));
  if (parts.every(({ value }) => value === null)) return { value: null };
  const total = parts.reduce((sum, { value }) => sum + (value ?? 0), 0);
  return inRange(t('field.time'), { value: rounded(total, 0) }, RANGE.timeSec, (limit) =>
    limit < 60 ? amountText(limit, t('unit.seconds')) : amountText(limit / 3600, t('unit.hours')),
  );
}

/** The text of Seconds as it will be stored: "27.3" is "27". Anything else stays as typed. */
export function wholeSeconds(text: string): string {
  const { value, isClock } = readPart('seconds', text);
  return value === null || isClock || Number.isInteger(value) ? text : String(rounded(value, 0));
}
