import moment from 'moment-timezone';

export const TIME_ZONE = 'America/New_York';
/** A Monday. */
export const TODAY = '2027-06-07';
/** 08:00 on TODAY in TIME_ZONE. The clocks of the server and the app start here. */
export const INITIAL_TIME = '2027-06-07T12:00:00Z';

/** Returns the local `clockTime` ("10:00") as the API formats it ("2027-06-07T14:00:00Z"). */
export const buildInstant = (clockTime, localDate = TODAY, timeZone = TIME_ZONE) =>
  moment.tz(`${localDate}T${clockTime}`, timeZone).utc().format();
