import {toggleItem} from '../../src/utils/arrays';

// A stored area is a region's name for both sides ("shoulder"), or the name after a side ("left_shoulder").

export const SIDES = ['left', 'right'];

/** `slugs` are the region's parts in react-native-body-highlighter. */
export const BODY_REGIONS = [
  {name: 'scalp', slugs: ['hair']},
  {name: 'head_and_jaw', slugs: ['head']},
  {name: 'neck', slugs: ['neck']},
  {name: 'trapezius', slugs: ['trapezius']},
  {name: 'shoulder', slugs: ['deltoids']},
  {name: 'upper_back', slugs: ['upper-back']},
  {name: 'lower_back', slugs: ['lower-back']},
  {name: 'chest', slugs: ['chest']},
  {name: 'abdomen', slugs: ['abs', 'obliques']},
  {name: 'upper_arm', slugs: ['biceps', 'triceps']},
  {name: 'forearm', slugs: ['forearm']},
  {name: 'hand', slugs: ['hands']},
  {name: 'hip', slugs: []},
  {name: 'glutes', slugs: ['gluteal']},
  {name: 'adductors', slugs: ['adductors']},
  {name: 'quadriceps', slugs: ['quadriceps']},
  {name: 'hamstrings', slugs: ['hamstring']},
  {name: 'knee', slugs: ['knees']},
  {name: 'shin', slugs: ['tibialis']},
  {name: 'calf', slugs: ['calves']},
  {name: 'ankle', slugs: ['ankles']},
  {name: 'foot', slugs: ['feet']},
];

export const listSelectedSides = (areas, regionName) =>
  SIDES.filter(side => areas.includes(regionName) || areas.includes(`${side}_${regionName}`));

/** Returns `areas` with `side` of the region toggled, or the whole region when `side` is undefined. */
export const toggleBodyArea = (areas, regionName, side) => {
  const selectedSides = listSelectedSides(areas, regionName);
  const otherAreas = areas.filter(area => area.replace(/^(left|right)_/, '') !== regionName);
  if (!side) {
    return selectedSides.length > 0 ? otherAreas : [...otherAreas, regionName];
  }
  const sides = toggleItem(selectedSides, side);
  const regionAreas = sides.length === SIDES.length ? [regionName] : sides.map(name => `${name}_${regionName}`);
  return [...otherAreas, ...regionAreas];
};

/** Converts between the figure's sides, which are the viewer's, and the client's. They differ in the front view. */
export const convertSide = (side, view) => (side && view === 'front' ? SIDES.find(name => name !== side) : side);
