import { createPaintHistory, recordPaintStep, redoPaintStep, undoPaintStep } from './paintHistory';

const HISTORY = recordPaintStep(recordPaintStep(createPaintHistory('0'), '1'), '2');

test('undoes steps in reverse order', () => {
  expect(undoPaintStep(undoPaintStep(HISTORY)).pixels).toBe('0');
});

test('redoes an undone step', () => {
  expect(redoPaintStep(undoPaintStep(HISTORY))).toEqual({
    pixels: '2',
    undoStack: ['0', '1'],
    redoStack: [],
  });
});

test('discards the undone steps at a new step', () => {
  expect(recordPaintStep(undoPaintStep(HISTORY), '3').redoStack).toEqual([]);
});

test('records no step that changes nothing', () => {
  expect(recordPaintStep(HISTORY, '2').undoStack).toEqual(['0', '1']);
});
