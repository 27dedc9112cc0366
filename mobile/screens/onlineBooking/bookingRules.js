import {MINUTES_PER_DAY} from '../../src/utils/dates';
import {buildNumberOptions} from '../../src/utils/options';
import {formatCount, joinDetails} from '../../src/utils/text';

const LEAD_TIMES_MIN = [0, 30, 60, 120, 240, 720, 1440, 2880, 10080];
const WINDOWS_DAYS = [7, 14, 30, 60, 90, 180, 365, 730];
const CUTOFFS_HOURS = [0, 2, 4, 12, 24, 48, 72, 168];

/** "30 minutes", "48 hours" or "7 days" */
const formatMinutes = minuteCount => {
  if (minuteCount % 60 !== 0) {
    return formatCount(minuteCount, 'minute');
  }
  const dayCount = minuteCount / MINUTES_PER_DAY;
  return Number.isInteger(dayCount) && dayCount > 2 ? `${dayCount} days` : formatCount(minuteCount / 60, 'hour');
};

const formatLeadTime = leadTimeMin => (leadTimeMin === 0 ? 'No notice' : formatMinutes(leadTimeMin));

const formatWindow = windowDays => `Up to ${formatCount(windowDays, 'day')} ahead`;

const formatCutoff = hours => (hours === 0 ? 'Until the start time' : `Until ${formatMinutes(hours * 60)} before`);

export const buildRuleOptions = business => ({
  leadTimeMin: buildNumberOptions([...LEAD_TIMES_MIN, business.leadTimeMin], formatLeadTime),
  windowDays: buildNumberOptions([...WINDOWS_DAYS, business.windowDays], formatWindow),
  cancelCutoffHours: buildNumberOptions([...CUTOFFS_HOURS, business.cancelCutoffHours], formatCutoff),
});

export const summarizeRules = ({windowDays, cancelCutoffHours}) =>
  joinDetails(formatWindow(windowDays), `Changes ${formatCutoff(cancelCutoffHours).toLowerCase()}`);
