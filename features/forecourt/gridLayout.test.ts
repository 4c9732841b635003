import { gridLayout, TILE_GAP } from './gridLayout';

const ROOMS = { phone: { width: 374, height: 554 }, tablet: { width: 864, height: 395 } };

test('eight pumps get full tiles, two across on a phone and four on a tablet', () => {
  expect(gridLayout(8, ROOMS.phone)).toMatchObject({ density: 'regular', columns: 2 });
  expect(gridLayout(8, ROOMS.tablet)).toMatchObject({ density: 'large', columns: 4 });
});

test.each(Object.entries(ROOMS))('from 1 to 32 pumps fit on a %s without scrolling, each large enough to tap', (_, room) => {
  for (let count = 1; count <= 32; count++) {
    const { columns, tileHeight } = gridLayout(count, room);
    expect(Math.ceil(count / columns) * (tileHeight + TILE_GAP) - TILE_GAP).toBeLessThanOrEqual(room.height);
    expect(Math.min(tileHeight, room.width / columns - TILE_GAP)).toBeGreaterThanOrEqual(48);
  }
});

test('where they cannot all fit, the tiles stay large enough to tap', () => {
  expect(gridLayout(120, { width: 344, height: 200 })).toMatchObject({ columns: 4, tileHeight: 56 });
});
