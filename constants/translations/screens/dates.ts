import { bilingual } from '../bilingual';

/** The patterns are moment's. */
export const dates = bilingual({
  en: {
    today: 'Today',
    yesterday: 'Yesterday',
    patterns: { time: 'HH:mm', weekday: 'ddd', shortDay: 'D MMM', longDay: 'dddd, D MMMM', fullDate: 'D MMM YYYY' },
  },
  ko: {
    today: '오늘',
    yesterday: '어제',
    patterns: {
      time: 'HH:mm',
      weekday: 'dddd',
      shortDay: 'M월 D일',
      longDay: 'M월 D일 dddd',
      fullDate: 'YYYY년 M월 D일',
    },
  },
});
