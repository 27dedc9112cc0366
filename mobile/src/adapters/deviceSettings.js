import {Appearance, Platform} from 'react-native';
import {getCountry, getTimeZone} from 'react-native-localize';

export const deviceSettings = {
  getRegion: () => ({timeZone: getTimeZone(), countryCode: getCountry()}),
  getDeviceName: () => Platform.select({ios: Platform.isPad ? 'iPad' : 'iPhone', android: Platform.constants.Model}),
  setAppearance: appearance => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
