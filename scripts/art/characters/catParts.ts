import { parseGrid, type PixelGrid } from '../pixelGrid';

export const CAT_LEGEND: PixelGrid['legend'] = {
  '#': 'outline',
  o: 'ginger',
  d: 'darkGinger',
  w: 'cream',
  p: 'pink',
  n: 'rose',
  r: 'red',
  y: 'yellow',
};

export const HEAD = parseGrid(
  CAT_LEGEND,
  `
    ..##..........##..
    .#oo#........#oo#.
    .#opo#......#opo#.
    .#oppo######oppo#.
    .#oooododdodoooo#.
    #ooooododdodooooo#
    #oooooooooooooooo#
    #ooooooowwooooooo#
    #oooooowwwwoooooo#
    #oppwwwwnnwwwwppo#
    #wppwwwwwwwwwwppw#
    .#wwwwwwwwwwwwww#.
    ..##wwwwwwwwww##..
  `,
);

export const HEAD_FROM_BEHIND = parseGrid(
  CAT_LEGEND,
  `
    ..##..........##..
    .#oo#........#oo#.
    .#odo#......#odo#.
    .#oddo######oddo#.
    .#oooododdodoooo#.
    #ooooododdodooooo#
    #ooooododdodooooo#
    #oooooooddooooooo#
    #ddoooooooooooooo#
    #oooooooooooooopw#
    #ddooooooooooowww#
    .#oooooooooooowww#
    ..##oooooooooo###.
    ....rrrrrrrrr#....
  `,
);

// A face is as wide as HEAD and starts at its row 7.
export const OPEN_EYES = parseGrid(
  CAT_LEGEND,
  `
    ....##......##....
    ....##......##....
  `,
);

export const CLOSED_EYES = parseGrid(
  CAT_LEGEND,
  `
    ..................
    ...###......###...
  `,
);

export const SMILE = parseGrid(
  CAT_LEGEND,
  `
    ....##......##....
    ...#..#....#..#...
    .pppp........pppp.
    .pppp........pppp.
  `,
);

export const LAUGH = parseGrid(
  CAT_LEGEND,
  `
    ....##......##....
    ...#..#....#..#...
    ..................
    .......####.......
    .......#nn#.......
    ........##........
  `,
);

export const CHIN = parseGrid(
  CAT_LEGEND,
  `
    ..#www######www#..
    ...###......###...
  `,
);

export const SITTING_BODY = parseGrid(
  CAT_LEGEND,
  `
    ...#rrrryyrrrr#...
    ..#ooowwyywwooo#..
    ..#doowwwwwwood#..
    .#oooowwwwwwoooo#.
    .#ddo#ww##ww#odd#.
    .#www#ww##ww#www#.
    ..##############..
  `,
);

export const JUMPING_BODY = parseGrid(
  CAT_LEGEND,
  `
    .##..................##.
    #ww#................#ww#
    #ww#................#ww#
    #ooo#..............#ooo#
    .#ooo##..........##ooo#.
    ..##ooorrrryyrrrrooo##..
    ....##ooowwyywwooo##....
    .....#doowwwwwwood#.....
    .....#ooowwwwwwooo#.....
    .....#ddowwwwwwodd#.....
    .....#ooo######ooo#.....
    .....#www#....#www#.....
    ......###......###......
  `,
);

export const BODY_FROM_FRONT = parseGrid(
  CAT_LEGEND,
  `
    .....##########..
    ....#ooodoodooo#.
    ...#oooodoododoo#
    ..#oooooooododoo#
    .#oooooooooooooo#
    #rrryyrrrroooooo#
    #owwyywwoooooooo#
    #owwwwwwoowwwoo#.
    .##############..
  `,
);

export const BODY_FROM_BEHIND = parseGrid(
  CAT_LEGEND,
  `
    ....###########..
    ..##odooooooooo#.
    .#ooodoodooooooo#
    #oodooooddoooooo#
    #ooddooooooooooo#
    #ooooooooooooooo#
    #owwwoooooooooo#.
    #owwwoooooowww#..
    .#############...
  `,
);

export const LEG = parseGrid(
  CAT_LEGEND,
  `
    #oo#
    #oo#
    #ww#
    .##.
  `,
);

export const CURLED_BODY = parseGrid(
  CAT_LEGEND,
  `
    ...#########....
    .##ooodoodoo##..
    #ooooodoodoodo#.
    #ooooodoodoodoo#
    #oooooooooooooo#
    #oooooooooooooo#
    #oooooooooooooo#
    #oooooooooooooo#
    #oooooooooooooo#
  `,
);
