import type { Component, Parser } from 'chrono-node';
import moment from 'moment';

type Components = Partial<Record<Component, number>>;

const WEEKDAYS = '월화수목금토일';
const DAYS_AHEAD: Record<string, number> = {
  그저께: -2,
  그제: -2,
  어제: -1,
  오늘: 0,
  금일: 0,
  내일모레: 2,
  내일: 1,
  명일: 1,
  모레: 2,
  글피: 3,
};
const PERIODS_AHEAD: Record<string, number> = { 지난: -1, 저번: -1, 이번: 0, 다다음: 2, 다음: 1, 담: 1, 금: 0, 차: 1 };
const YEARS_AHEAD: Record<string, number> = { 작년: -1, 지난해: -1, 올해: 0, 내년: 1 };
const anyOf = (words: object) => `(${Object.keys(words).join('|')})`;

// "3일간" and "3시간" are lengths of time.
const DAY_NUMBER = '(\\d{1,2})일(?!간|\\s*동안)';
const DATE = `(?:(\\d{4})년\\s*|${anyOf(YEARS_AHEAD)}\\s*)?(\\d{1,2})월\\s*${DAY_NUMBER}`;
const DAY_OF_MONTH = `${anyOf(PERIODS_AHEAD)}\\s*달\\s*${DAY_NUMBER}`;
const WEEKDAY = `(?:${anyOf(PERIODS_AHEAD)}\\s*주\\s*)?([${WEEKDAYS}])요일`;
const DAY = `(?:${DATE}|${DAY_OF_MONTH}|${anyOf(DAYS_AHEAD)})(?:\\s*(?:\\([${WEEKDAYS}]\\)|[${WEEKDAYS}]요일))?|${WEEKDAY}`;
const TIME =
  '(?:(오전|아침|새벽|오후|낮|저녁|밤)\\s*)?(\\d{1,2})(?:시(?!간)(?:\\s*(\\d{1,2})분|\\s*(반)(?!드시))?|:(\\d{2}))';
const TIMES = `${TIME}(?:\\s*(?:부터|에서|~|-)\\s*${TIME})?`;
const PHRASE = new RegExp(`(?<!\\d)(?:(?:${DAY})(?:[은는에]?\\s*${TIMES})?|${TIMES})`);

const partsOf = (day: moment.Moment): Components => ({ year: day.year(), month: day.month() + 1, day: day.date() });

function readDay(phrase: string, sentAt: Date): Components {
  const [date, year, relativeYear, month, day] = phrase.match(DATE) ?? [];
  if (date) {
    const named = relativeYear ? sentAt.getFullYear() + (YEARS_AHEAD[relativeYear] ?? 0) : Number(year);
    return { ...(named ? { year: named } : {}), month: Number(month), day: Number(day) };
  }

  const [, whichMonth, dayOfMonth] = phrase.match(DAY_OF_MONTH) ?? [];
  if (whichMonth)
    return { ...partsOf(moment(sentAt).add(PERIODS_AHEAD[whichMonth], 'months')), day: Number(dayOfMonth) };

  const [relativeDay] = phrase.match(anyOf(DAYS_AHEAD)) ?? [];
  if (relativeDay) return partsOf(moment(sentAt).add(DAYS_AHEAD[relativeDay], 'days'));

  const [, whichWeek, weekday] = phrase.match(WEEKDAY) ?? [];
  if (!weekday) return {};
  const thisWeeks = moment(sentAt).isoWeekday(WEEKDAYS.indexOf(weekday) + 1);
  return partsOf(thisWeeks.add(whichWeek ? PERIODS_AHEAD[whichWeek] : Number(thisWeeks.isBefore(sentAt)), 'weeks'));
}

function readTime([, part, hours, minutes, half, afterColon]: RegExpMatchArray): Components {
  const [hour, minute] = [Number(hours), half ? 30 : Number(minutes ?? afterColon ?? 0)];
  // Whether "밤 12시" ends the day that is named or begins it, nobody can say.
  if (part === '밤' && hour % 12 < 6) return {};
  if (!part || hour > 12) return { hour, minute };
  const isLate = part === '낮' ? hour % 12 < 6 : ['오후', '저녁', '밤'].includes(part);
  return { hour: (hour % 12) + (isLate ? 12 : 0), minute, meridiem: Number(isLate) };
}

/** An end that names no part of the day is the first such hour after the start. */
function readEnd(match: RegExpMatchArray, startHour = 0): Components {
  const end = readTime(match);
  const { hour = startHour, meridiem } = end;
  return meridiem === undefined && hour < startHour ? { ...end, hour: hour + 12 } : end;
}

/** A day, a time or both: "내일 오후 3시", "1월 25일", "다음 주 금요일 10시부터 11시 반". */
export const koreanParser: Parser = {
  pattern: () => PHRASE,
  extract(context, { 0: phrase, index = 0 }) {
    const day = readDay(phrase, context.refDate);
    const [from, to] = phrase.matchAll(new RegExp(TIME, 'g'));
    const start = { ...day, ...(from && readTime(from)) };
    const end = to && { ...day, ...readEnd(to, start.hour) };
    const result = context.createParsingResult(index, phrase, start, end);
    return result.start.isValidDate() ? result : null;
  },
};
