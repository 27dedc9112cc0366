import {formatCalendarDate} from '../../src/utils/dateFormats';
import {joinDetails} from '../../src/utils/text';
import {PRESSURE_OPTIONS} from '../notes/noteContent';

const PREGNANCY_TEXTS = {no: 'No', yes: 'Yes', possibly: 'Possibly'};

const formatPregnancy = ({pregnancy, dueDate}) =>
  joinDetails(PREGNANCY_TEXTS[pregnancy], dueDate && `Due ${formatCalendarDate(dueDate, 'MMM D, YYYY')}`);

/** Returns `[{title, answers: [{label, text}]}]`. The `text` of an unanswered question is falsy. */
export const listAnswerSections = form => [
  {
    title: 'Health',
    answers: [
      {label: 'Conditions', text: form.conditions.join('\n')},
      {label: 'Allergies', text: form.allergies},
      {label: 'Medication', text: form.medications},
      {label: 'Pregnant', text: formatPregnancy(form)},
      {label: 'Health notes', text: form.healthNotes},
    ],
  },
  {
    title: 'Treatment',
    answers: [
      {label: 'Focus on', text: form.focusAreas.join(', ')},
      {label: 'Avoid', text: form.avoidedAreas.join(', ')},
      {label: 'Pressure', text: PRESSURE_OPTIONS.find(option => option.value === form.pressure)?.label ?? 'Not sure'},
      {label: 'What they would like', text: form.sessionNotes},
    ],
  },
];
