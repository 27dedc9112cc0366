import {formatCount} from '../../src/utils/text';

const PRESET_LIMITS_MIN = [120, 180, 240, 270, 300, 330, 360, 420, 480, 600];

export const formatDailyLimit = limitMin =>
  limitMin === null ? 'No limit' : formatCount(Number((limitMin / 60).toFixed(2)), 'hour');

/** Includes `currentLimitMin`, because the API also accepts limits that are not presets. */
export const listDailyLimitOptions = currentLimitMin =>
  [...new Set([null, currentLimitMin, ...PRESET_LIMITS_MIN])]
    .sort((left, right) => left - right)
    .map(value => ({value, label: formatDailyLimit(value)}));
