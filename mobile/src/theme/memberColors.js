/** The colors that a member can choose. White text is legible on each. */
export const MEMBER_COLORS_BY_NAME = {
  Indigo: '#4F46E5',
  Rose: '#BE185D',
  Amber: '#B45309',
  Green: '#047857',
  Blue: '#1D4ED8',
  Violet: '#7C3AED',
};
