import {pickFields} from '../../src/utils/objects';

export const SECTIONS = [
  {name: 'subjective', label: 'Subjective', placeholder: 'What did the client tell you?'},
  {name: 'objective', label: 'Objective', placeholder: 'What did you find and do?'},
  {name: 'assessment', label: 'Assessment', placeholder: 'How did they respond?'},
  {name: 'plan', label: 'Plan', placeholder: 'What comes next?'},
];

export const PRESSURE_OPTIONS = [
  {value: 'light', label: 'Light'},
  {value: 'medium', label: 'Medium'},
  {value: 'firm', label: 'Firm'},
  {value: 'deep', label: 'Deep'},
];

export const EMPTY_CONTENT = {subjective: '', objective: '', assessment: '', plan: '', bodyAreas: [], pressure: null};

const FIELD_NAMES = Object.keys(EMPTY_CONTENT);

export const pickContent = (note, fieldNames = FIELD_NAMES) => pickFields(note, fieldNames);

export const listEqualFields = (left, right) =>
  FIELD_NAMES.filter(name => JSON.stringify(left[name]) === JSON.stringify(right[name]));

export const isContentEqual = (left, right) => listEqualFields(left, right).length === FIELD_NAMES.length;

export const hasSectionText = content => SECTIONS.some(({name}) => content[name].trim() !== '');
