import {MEMBER_COLORS_BY_NAME} from './memberColors';

const SHARED_COLORS = {
  brand: '#5B21D0',
  onBrand: '#FFFFFF',
  brandOverlay: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(26, 10, 60, 0.24)',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F7F7F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EFEFF3',
  surfaceRaised: '#FFFFFF',
  outlineVariant: '#E3E3E8',
  outline: '#8C8C98',
  onSurface: '#1A1A1A',
  onSurfaceVariant: '#55555E',
  onSurfaceMuted: '#6A6A75',
  primary: '#5B21D0',
  primaryContainer: '#EFE9FC',
  onPrimary: '#FFFFFF',
  info: '#0A5BC4',
  infoContainer: '#E3EFFE',
  success: '#1E6B34',
  successContainer: '#E2F4E6',
  warning: '#8A4B00',
  warningContainer: '#FDF0D9',
  error: '#B3261E',
  errorContainer: '#FCE8E6',
  neutral: '#55555E',
  neutralContainer: '#EFEFF3',
  inverseSurface: '#262629',
  inverseOnSurface: '#F2F2F7',
  inversePrimary: '#C3A1FF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0F0F10',
  surface: '#1C1C1E',
  surfaceVariant: '#262629',
  surfaceRaised: '#3A3A3F',
  outlineVariant: '#2F2F33',
  outline: '#74747E',
  onSurface: '#F2F2F7',
  onSurfaceVariant: '#B8B8C0',
  onSurfaceMuted: '#9A9AA4',
  primary: '#C3A1FF',
  primaryContainer: '#2E2247',
  onPrimary: '#1A0A3C',
  info: '#7DBBFF',
  infoContainer: '#14293F',
  success: '#6FD98C',
  successContainer: '#15301D',
  warning: '#F5BC62',
  warningContainer: '#38290F',
  error: '#FF8F86',
  errorContainer: '#3D1A17',
  neutral: '#B8B8C0',
  neutralContainer: '#2F2F33',
  inverseSurface: '#EFEFF3',
  inverseOnSurface: '#1A1A1A',
  inversePrimary: '#5B21D0',
};

const AVATAR_COLORS = Object.values(MEMBER_COLORS_BY_NAME);

export const getAvatarColor = name => {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_COLORS[codePointSum % AVATAR_COLORS.length];
};

/** @typedef {'primary' | 'info' | 'success' | 'warning' | 'error' | 'neutral'} Tone */

/** Returns the tinted background on which `colors[tone]` is legible. */
export const getContainerColor = (colors, tone) => colors[`${tone}Container`];
