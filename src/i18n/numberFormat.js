export const UNKNOWN_VALUE = '—';

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00A0';
const SEPARATORS = {
  en: { decimal: '.', group: ',' },
  ru: { decimal: ',', group: NO_BREAK_SPACE },
};

/** Returns `{ value, unit, text }`: the parts for a meter, and both joined for a sentence. */
export function createQuantity(value, unit) {
  return { value, unit, text: value === UNKNOWN_VALUE ? value : value + NO_BREAK_SPACE + unit };
}

export function createNumberFormat(language) {
  const { decimal, group } = SEPARATORS[language];
  return {
    decimalSeparator: decimal,

    /** Formats without digit groups, as instruments do. A value that rounds to zero has no sign. */
    formatNumber(value, decimalCount = 0, { showPlusSign = false } = {}) {
      if (!Number.isFinite(value)) {
        return UNKNOWN_VALUE;
      }
      const digits = Math.abs(value).toFixed(decimalCount);
      const positiveSign = showPlusSign ? '+' : '';
      const sign = value < 0 ? MINUS_SIGN : positiveSign;
      return (Number(digits) === 0 ? '' : sign) + digits.replace('.', decimal);
    },

    /** Formats a non-negative integer with digit groups: 1,310. */
    formatCount: (count) => String(count).replace(/\B(?=(\d{3})+$)/g, group),
  };
}
