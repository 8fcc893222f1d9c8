import type { PixelGrid } from './bitmap';

export const CAT_GRID: PixelGrid = {
  rows: [
    '..##..........##........',
    '.#oo#........#oo#.......',
    '.#opo#......#opo#.......',
    '.#oppo######oppo#.......',
    '.#oooodododooooo#.......',
    '#ooooodododoooooo#......',
    '#oooooooooooooooo#......',
    '#ooo##oowwoo##ooo#......',
    '#ooo##owwwwo##ooo#......',
    '#oppwwwwnnwwwwppo#......',
    '#wppwwwwwwwwwwppw#..##..',
    '.#wwwwwwwwwwwwww#..#dd#.',
    '..##wwwwwwwwww##...#oo#.',
    '...#rrrryyrrrr#....#dd#.',
    '..#ooowwyywwooo#...#oo#.',
    '..#doowwwwwwood#..#ooo#.',
    '.#oooowwwwwwoooo##odo#..',
    '.#ddo#ww##ww#odd#ooo#...',
    '.#www#ww##ww#www####....',
    '..##############........',
  ],
  palette: {
    '#': '#4a3632',
    o: '#f7b866',
    d: '#e08d3c',
    w: '#fff7ea',
    p: '#f9a8b4',
    n: '#d9707f',
    r: '#e25c5c',
    y: '#ffd95a',
  },
};

export const JELLY_GRID: PixelGrid = {
  rows: [
    '...pp.pp...',
    '...pp.pp...',
    'pp.pp.pp.pp',
    'pp.......pp',
    'pp..ppp..pp',
    '...ppppp...',
    '..ppppppp..',
    '..ppppppp..',
    '...pp.pp...',
  ],
  palette: { p: '#f0719a' },
};
