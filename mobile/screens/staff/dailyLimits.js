import {buildNumberOptions} from '../../src/utils/options';
import {formatCount} from '../../src/utils/text';

const PRESET_LIMITS_MIN = [120, 180, 240, 270, 300, 330, 360, 420, 480, 600];

export const formatDailyLimit = limitMin =>
  limitMin === null ? 'No limit' : formatCount(Number((limitMin / 60).toFixed(2)), 'hour');

export const listDailyLimitOptions = currentLimitMin =>
  buildNumberOptions([null, currentLimitMin, ...PRESET_LIMITS_MIN], formatDailyLimit);
