/** Returns sorted OptionSheet options. The API accepts values between the presets, so callers add the stored value. */
export const buildNumberOptions = (numbers, formatLabel) =>
  [...new Set(numbers)].sort((left, right) => left - right).map(value => ({value, label: formatLabel(value)}));
