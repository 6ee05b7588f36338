import { constrainOffset } from './panelGeometry';

const PANEL = { width: 200, height: 100 };
const PORTRAIT = { width: 380, height: 760 };
const LANDSCAPE = { width: 760, height: 340 };

test('stops the panel at the right and bottom edges', () => {
  const offset = constrainOffset({ right: -9, bottom: -9 }, PANEL, PORTRAIT, 0);

  expect(offset).toEqual({ right: 0, bottom: 0 });
});

test('stops the panel at the left and top edges', () => {
  const offset = constrainOffset(
    { right: 999, bottom: 999 },
    PANEL,
    PORTRAIT,
    0
  );

  expect(offset).toEqual({ right: 180, bottom: 660 });
});

test('lifts the panel above the keyboard and the Save button', () => {
  const offset = constrainOffset({ right: 0, bottom: 0 }, PANEL, PORTRAIT, 300);

  expect(offset.bottom).toBe(372);
});

test('keeps the panel on screen when the keyboard leaves no room', () => {
  const offset = constrainOffset(
    { right: 0, bottom: 0 },
    PANEL,
    LANDSCAPE,
    220
  );

  expect(offset.bottom).toBe(240);
});
