import {
  removeToolValues,
  saveToolValues,
  selectToolValues,
  toolInputsSlice,
} from './toolInputsSlice';

const { reducer } = toolInputsSlice;
const tipInputs = reducer(
  undefined,
  saveToolValues({ toolId: 'tip', values: { bill: '80', percent: '15' } }),
);

it('returns the same empty object for tools without saved values', () => {
  const values = selectToolValues({ toolInputs: tipInputs }, 'bmi');

  expect(values).toEqual({});
  expect(selectToolValues({ toolInputs: tipInputs }, 'loan')).toBe(values);
});

it('merges new values into the saved ones', () => {
  const toolInputs = reducer(
    tipInputs,
    saveToolValues({ toolId: 'tip', values: { percent: '20' } }),
  );

  expect(selectToolValues({ toolInputs }, 'tip')).toEqual({ bill: '80', percent: '20' });
});

it('keeps the values of each tool separate', () => {
  const toolInputs = reducer(
    tipInputs,
    saveToolValues({ toolId: 'vat', values: { percent: '19' } }),
  );

  expect(selectToolValues({ toolInputs }, 'tip')).toEqual({ bill: '80', percent: '15' });
});

it('removes only the named values', () => {
  const toolInputs = reducer(tipInputs, removeToolValues({ toolId: 'tip', names: ['bill'] }));

  expect(selectToolValues({ toolInputs }, 'tip')).toEqual({ percent: '15' });
});

it('ignores a removal for a tool without saved values', () => {
  expect(reducer(tipInputs, removeToolValues({ toolId: 'bmi', names: ['bill'] }))).toBe(tipInputs);
});

it('records the time of the last change', () => {
  jest.useFakeTimers({ now: new Date('2030-05-01T08:00:00.000Z') });

  const { entries } = reducer(tipInputs, saveToolValues({ toolId: 'tip', values: { bill: '9' } }));

  expect(entries[0].updatedAt).toBe('2030-05-01T08:00:00.000Z');
});
