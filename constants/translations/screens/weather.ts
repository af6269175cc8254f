import { bilingual } from '../bilingual';

export const weather = bilingual({
  en: {
    show: 'Show local weather',
    conditions: {
      clear: 'Clear',
      partlyCloudy: 'Partly cloudy',
      cloudy: 'Cloudy',
      fog: 'Fog',
      drizzle: 'Drizzle',
      rain: 'Rain',
      snow: 'Snow',
      thunderstorm: 'Thunderstorm',
    },
  },
  ko: {
    show: '현재 위치 날씨 보기',
    conditions: {
      clear: '맑음',
      partlyCloudy: '구름 조금',
      cloudy: '흐림',
      fog: '안개',
      drizzle: '이슬비',
      rain: '비',
      snow: '눈',
      thunderstorm: '뇌우',
    },
  },
});
