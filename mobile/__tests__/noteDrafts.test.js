import {createAutosaver} from '../screens/notes/autosaver';
import {convertSide, toggleBodyArea} from '../screens/notes/bodyAreas';
import {EMPTY_CONTENT} from '../screens/notes/noteContent';

const NOTE = {...EMPTY_CONTENT, subjective: 'Neck', version: 1};

jest.useFakeTimers();

const startSave = () => {
  const pendingSave = {};
  const saveDraft = jest.fn(() => new Promise((resolve, reject) => Object.assign(pendingSave, {resolve, reject})));
  const autosaver = createAutosaver(NOTE, saveDraft);
  autosaver.editContent({subjective: 'Neck pain'});
  const completion = autosaver.flushEdits();
  return {autosaver, saveDraft, completion, ...pendingSave};
};

test('keeps text that is typed during a save', async () => {
  const {autosaver, completion, resolve} = startSave();

  autosaver.editContent({subjective: 'Neck pain, 5 of 10'});
  resolve({...NOTE, subjective: 'Neck pain', version: 2});
  await completion;

  expect(autosaver.getState().content.subjective).toBe('Neck pain, 5 of 10');
});

test('repeats a failed save from the same base content', async () => {
  const {autosaver, saveDraft, completion, reject} = startSave();
  reject({code: 'storage_failed'});
  await completion;

  autosaver.flushEdits();

  expect(saveDraft.mock.calls[1][0]).toMatchObject({subjective: 'Neck pain', baseContent: {subjective: 'Neck'}});
});

test("shows another device's change beside an unsaved edit", () => {
  const autosaver = createAutosaver(NOTE, jest.fn());
  autosaver.editContent({subjective: 'Neck pain'});

  autosaver.receiveNote({...NOTE, plan: 'Rest', version: 2});

  expect(autosaver.getState().content).toMatchObject({subjective: 'Neck pain', plan: 'Rest'});
});

test.each([
  [[], 'left', ['left_calf']],
  [['left_calf'], 'right', ['calf']],
  [['calf'], 'left', ['right_calf']],
  [['neck', 'left_calf'], undefined, ['neck']],
])('toggling the calf in %j on side %s gives %j', (areas, side, expectedAreas) => {
  expect(toggleBodyArea(areas, 'calf', side)).toEqual(expectedAreas);
});

test.each([
  ['front', 'right'],
  ['back', 'left'],
])("the left of the %s view is the client's %s", (view, expectedSide) => {
  expect(convertSide('left', view)).toBe(expectedSide);
});
