import { casual, type ParsedResult } from 'chrono-node';
import moment from 'moment';
import { HOUR } from '@/constants/time';
import { dayOf } from '../calendar/days';
import { usualStartOn, type EventDraft } from '../calendar/draft';
import { koreanParser } from './koreanParser';

const reader = casual.clone();
reader.parsers.push(koreanParser);

const NO_APPOINTMENT = /^([Nn]ow|sat|sun|wed|([Ff]or|[Ww]ithin) .*)$/;
const VAGUE_PHRASE = /morning|afternoon|evening|night|weekend|^(this|next) (week|month|year)$|\d시/i;
const VAGUE_KOREAN = /오전|오후|아침|점심|저녁/;
const DAY_OR_MONTH_FIRST = /(^|\s)(0?\d|1[0-2])\/(0?\d|1[0-2])(?!\d)/;
// A day that the parsers left unread, such as "the 25th" or "다음 주".
const OTHER_DAY = /\d(st|nd|rd|th)\b|week|month|\d일|주말|(다음|담|차)\s*[주달]/i;
/** With no year, a day further ahead than this is more likely one just past. */
const FARTHEST_MONTHS = 9;

/** `times` is as much as could be read. Unless `isSure`, the user has to pick. */
export type NamedTime = { isSure: boolean; times?: Pick<EventDraft, 'allDay' | 'start' | 'end'> };

const namesDay = ({ start }: ParsedResult) => start.isCertain('day') || start.isCertain('weekday');

/** At work, a bare 9 to 12 is before lunch. A bare 1 to 8 could be either half of the day. */
function namesClearHour({ start, text }: ParsedResult) {
  const isOneHalf = start.isCertain('meridiem') || (start.get('hour') ?? 0) >= 9 || /\b0\d:/.test(text);
  return start.isCertain('hour') && isOneHalf;
}

function timesOf(found: ParsedResult, sentAt: number, text: string): NamedTime {
  const [start, end] = [found.start.date().getTime(), found.end?.date().getTime() ?? 0];
  if (namesClearHour(found))
    return { isSure: true, times: { allDay: false, start, end: end > start ? end : start + HOUR } };

  const allDay = !found.start.isCertain('hour') && !VAGUE_PHRASE.test(found.text) && !VAGUE_KOREAN.test(text);
  const onDayOf = (time: number) => usualStartOn(dayOf(time), sentAt);
  const times = { allDay, start: onDayOf(start), end: onDayOf(Math.max(start, end)) + HOUR };
  return namesDay(found) ? { isSure: allDay, times } : { isSure: false };
}

/** The one coming time that a message names, counted from when it was sent, on the device's clock. */
export function timeNamedIn(text: string, sentAt: number): NamedTime {
  const [found, ...others] = reader
    .parse(text, new Date(sentAt), { forwardDate: true })
    .filter((result) => (namesDay(result) || result.start.isCertain('hour')) && !NO_APPOINTMENT.test(result.text))
    .filter((result) => dayOf(result.start.date()) >= dayOf(sentAt) && !/\blast\b/i.test(result.text));
  if (!found || others.length > 0) return { isSure: false };

  const isFarGuess =
    !found.start.isCertain('year') && moment(found.start.date()).diff(sentAt, 'months') >= FARTHEST_MONTHS;
  const isDoubtful = isFarGuess || DAY_OR_MONTH_FIRST.test(found.text) || (!namesDay(found) && OTHER_DAY.test(text));
  return isDoubtful ? { isSure: false } : timesOf(found, sentAt, text);
}
