import moment from 'moment';
import { expect, test } from 'vitest';
import { timeNamedIn } from '@/domain/namedTimes/namedTime';

const WEDNESDAY_MORNING = moment('2027-01-06 10:20').valueOf();

function read(text) {
  const { isSure, times } = timeNamedIn(text, WEDNESDAY_MORNING);
  if (!times) return 'unsure';
  const [start, end] = [moment(times.start), moment(times.end)];
  if (!isSure) return `${start.format('MM-DD')} unsure`;
  return times.allDay
    ? `${start.format('MM-DD')} to ${end.format('MM-DD')}`
    : `${start.format('MM-DD HH:mm')}-${end.format('HH:mm')}`;
}

test.for([
  ['Can we go through the December ledger Friday 3pm?', '01-08 15:00-16:00'],
  ['tomorrow 10:30-12:00', '01-07 10:30-12:00'],
  ['I sat down now. Call at 4pm, and keep the room for 2 hours', '01-06 16:00-17:00'],
  ['Due on January 25', '01-25 to 01-25'],
  ['Audit Jan 18-20', '01-18 to 01-20'],
  ['내일 오후 3시에 뵙겠습니다', '01-07 15:00-16:00'],
  ['1월 25일까지 보내 주세요', '01-25 to 01-25'],
  ['1월 25일(월) 14:00 방문', '01-25 14:00-15:00'],
  ['다음 주 금요일 오후 2시부터 3시 반', '01-15 14:00-15:30'],
  ['내일 오전 11시~1시', '01-07 11:00-13:00'],
  ['월요일 오전 9시 10분', '01-11 09:10-10:10'],
  ['모레 낮 12시, 2시간 예정', '01-08 12:00-13:00'],
  ['다음 달 10일 마감', '02-10 to 02-10'],
  ['Friday at 3', '01-08 unsure'],
  ['tomorrow afternoon', '01-07 unsure'],
  ['내일 7시', '01-07 unsure'],
  ['내일 오후에 봬요', '01-07 unsure'],
  ['내일 밤 12시', '01-07 unsure'],
  ['Thursday or Friday', 'unsure'],
  ['25일 오후 3시', 'unsure'],
  ['3/4 works', 'unsure'],
  ['2월 30일', 'unsure'],
  ['1월 5일에 보냈습니다', 'unsure'],
  ['어제 오후 3시', 'unsure'],
  ['I sent it last Friday', 'unsure'],
  ['Here is the December ledger', 'unsure'],
])('%s is %s', ([text, expected]) => {
  expect(read(text)).toBe(expected);
});
