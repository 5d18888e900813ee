import dayjs from 'dayjs';
import 'dayjs/locale/ru';
import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../config/units';
import { createQuantity, UNKNOWN_VALUE } from './numberFormat';
import { getTranslator } from './translator';

function padNumber(value) {
  return String(value).padStart(2, '0');
}

/** Formats a count of minutes as h:mm, or of seconds as m:ss. */
function formatSexagesimal(count) {
  return `${Math.floor(count / 60)}:${padNumber(count % 60)}`;
}

/** Times are epoch milliseconds and are shown in the device's time zone. */
export function createTimeFormat(language) {
  const labels = getTranslator(language)('units');

  function formatPattern(time, pattern) {
    return Number.isFinite(time) ? dayjs(time).locale(language).format(pattern) : UNKNOWN_VALUE;
  }

  return {
    formatTime: (time) => formatPattern(time, 'HH:mm'),
    formatTimeWithSeconds: (time) => formatPattern(time, 'HH:mm:ss'),
    formatDay: (time) => formatPattern(time, language === 'ru' ? 'dd, D MMMM' : 'ddd D MMMM'),
    formatDayAndMonth: (time) => formatPattern(time, 'D MMMM'),
    formatDate: (time) => formatPattern(time, 'D MMMM YYYY'),
    formatDateTime: (time) => formatPattern(time, 'D MMMM YYYY, HH:mm'),
    formatMonth: (time) => formatPattern(time, 'MMMM YYYY'),

    /** Returns text: 1:35:23. */
    formatElapsedTime(durationMillis) {
      if (!Number.isFinite(durationMillis)) {
        return UNKNOWN_VALUE;
      }
      const secondCount = Math.floor(durationMillis / MILLIS_PER_SECOND);
      return `${formatSexagesimal(Math.floor(secondCount / 60))}:${padNumber(secondCount % 60)}`;
    },

    /** Returns a rounded quantity: 45 s, 14 min or 2:39 h. */
    formatDuration(durationMillis) {
      if (!Number.isFinite(durationMillis)) {
        return createQuantity(UNKNOWN_VALUE, labels.min);
      }
      const secondCount = Math.round(durationMillis / MILLIS_PER_SECOND);
      if (secondCount < 60) {
        return createQuantity(String(secondCount), labels.s);
      }
      const minuteCount = Math.round(durationMillis / MILLIS_PER_MINUTE);
      return minuteCount < 60
        ? createQuantity(String(minuteCount), labels.min)
        : createQuantity(formatSexagesimal(minuteCount), labels.h);
    },
  };
}
