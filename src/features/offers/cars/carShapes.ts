/** Side views that face right, in a 200 × 78 view box. */
import type { Car } from '@/api/schema';

export const VIEW_BOX = { width: 200, height: 78 };
export const GROUND_Y = 72;

type Point = [x: number, y: number];

interface CarShape {
  /** Filled SVG paths. */
  body: string;
  windows: string;
  /** Filled, and drawn behind the body: roof rails or seats. */
  fittings?: string;
  /** Stroked SVG paths. */
  doorSeams: string;
  shoulderLine: string;
  handles: Point[];
  mirror: Point;
  headlight: Point;
  tailLight: Point;
  axleXs: [rear: number, front: number];
  wheelRadius: number;
  sillY: number;
}

export const CAR_SHAPES: Record<Car['carClass'], CarShape> = {
  mini: {
    body: 'M41 62Q36 61 36 54Q36 44 41 37Q48 18 64 15Q88 12 106 15Q117 18 131 33Q152 36 160 42Q166 47 166 55Q166 62 160 62Z',
    windows: 'M54 33Q58 21 68 19L80 17.8L79 33.5ZM84 17.6Q96 17.4 104 19Q113 22 123 34.5L83 33.7Z',
    doorSeams: 'M81 35L83 58M125 37Q126 49 121 58',
    shoulderLine: 'M47 38L146 40.5',
    handles: [[86, 42]],
    mirror: [115, 31],
    headlight: [150, 41.5],
    tailLight: [38.5, 41],
    axleXs: [61, 140],
    wheelRadius: 11,
    sillY: 62,
  },
  compact: {
    body: 'M27 62Q22 61 22 54L23 41Q24 37 27 35L38 21L35 19Q70 14 102 17Q114 19 135 34Q162 37 173 43Q180 47 180 55Q180 62 174 62Z',
    windows: 'M44 33L53 21.5Q68 19.8 83 19.8L82 34ZM87 19.8Q95 20 101 21Q111 23.5 126 35.5L86 34.2Z',
    doorSeams: 'M50 35Q54 43 63 47M84 35L85 58M127 38Q128 49 125 58',
    shoulderLine: 'M34 37.5L156 41.5',
    handles: [
      [58, 40.5],
      [90, 41.5],
    ],
    mirror: [117, 32],
    headlight: [163, 42.5],
    tailLight: [23.2, 38.5],
    axleXs: [51, 146],
    wheelRadius: 12,
    sillY: 62,
  },
  sedan: {
    body: 'M12 62Q8 61 8 55L9 43Q9 37 14 36.5L36 34Q54 20 72 18Q96 16 112 19Q124 22 142 35Q172 37 186 43Q193 46 193 54Q193 62 186 62Z',
    windows: 'M47 34.5Q60 23 74 21.6L90 21L89 35.2ZM94 21Q103 21.3 110 22.7Q120 25.5 133 36L93 35.3Z',
    doorSeams: 'M54 36Q57 44 64 50M91 36L92 58M135 38Q136 49 133 58',
    shoulderLine: 'M23 39L168 41.5',
    handles: [
      [62, 41.5],
      [97, 42],
    ],
    mirror: [124, 32.5],
    headlight: [175, 42.5],
    tailLight: [9, 39.5],
    axleXs: [47, 155],
    wheelRadius: 12,
    sillY: 62,
  },
  estate: {
    body: 'M11 62Q6 61 6 54L7 39L20 22L17 19.5Q70 15.5 112 18.5Q124 21 144 35Q174 37 188 43Q195 46 195 54Q195 62 188 62Z',
    windows:
      'M20 34L29 23L52 21.5L50 34.5ZM56 21.3L92 21L91 35L54 34.6ZM96 21.2L111 22.3Q121 25 135 36L95 35.2Z',
    fittings: 'M30 20L34 15.4Q68 13 99 14.4L105 19H101L98 16.2Q68 14.8 35.5 17.2L34 20Z',
    doorSeams: 'M52 36Q56 44 63 50M93 36L94 58M137 38Q138 49 135 58',
    shoulderLine: 'M19 38.5L170 41.5',
    handles: [
      [61, 41.5],
      [99, 42],
    ],
    mirror: [126, 32.5],
    headlight: [177, 42.5],
    tailLight: [7, 38],
    axleXs: [46, 157],
    wheelRadius: 12,
    sillY: 62,
  },
  suv: {
    body: 'M17 59Q12 58 12 51L13 31L24 14L21 11Q70 7 108 10Q119 12 138 27Q170 28 183 33Q190 36 190 45L189 55Q188 59 183 59Z',
    windows:
      'M27 26L34 15L54 13.6L52 27ZM58 13.4L90 13L89 27.5L56 27ZM94 13.2L107 14Q116 17 129 28.5L93 27.7Z',
    fittings: 'M32 12L36 6.6Q68 4.2 96 5.6L102 11H98L95 7.6Q68 6.2 37.5 8.6L36 12Z',
    doorSeams: 'M54 29Q58 39 66 45M91 29L92 55M131 31Q132 44 129 55',
    shoulderLine: 'M25 31.5L166 33.5',
    handles: [
      [62, 34.5],
      [97, 35],
    ],
    mirror: [120, 25],
    headlight: [174, 34.5],
    tailLight: [13, 31],
    axleXs: [49, 153],
    wheelRadius: 14.5,
    sillY: 59,
  },
  van: {
    body: 'M13 62Q8 61 8 55L9 16Q10 5 20 5H128Q138 5 145 12L164 31Q183 35 189 41Q193 45 193 54Q193 62 187 62Z',
    windows: 'M17 29V15Q17 11 21 11H60V29ZM65 11H108V29H65ZM113 11H130Q136 11 140 15.5L155 32L113 29.5Z',
    doorSeams: 'M62.5 31V58M110.5 31V58M155 34Q152 42 144 47',
    shoulderLine: 'M21 34.5L168 37',
    handles: [
      [98, 39],
      [116, 39],
    ],
    mirror: [146, 28],
    headlight: [176, 39.5],
    tailLight: [8.6, 37],
    axleXs: [43, 157],
    wheelRadius: 12,
    sillY: 62,
  },
  luxury: {
    body: 'M8 62Q3 61 3 54L4 41Q4 36.5 10 36L28 34Q46 21 64 19Q88 17 104 19.5Q116 22 134 34Q172 35 191 40Q197 42 197 49V58Q196 62 191 62Z',
    windows: 'M40 35Q52 24 66 22.5L83 21.6L82 35ZM87 21.7Q96 22 102 23Q112 26 125 35.3L86 35Z',
    doorSeams: 'M47 36Q52 43 60 49M84 36L85 58M129 37Q131 49 128 58M136 48H143M136 51H142',
    shoulderLine: 'M17 38.5L177 40.5',
    handles: [
      [56, 41],
      [90, 41.5],
    ],
    mirror: [116, 32],
    headlight: [182, 42],
    tailLight: [4, 39],
    axleXs: [43, 163],
    wheelRadius: 13,
    sillY: 62,
  },
  convertible: {
    body: 'M23 62Q18 61 18 54L19 43Q20 38 27 37.5Q50 35 68 37Q90 41 122 38Q156 36 178 45Q186 48 186 55Q186 62 180 62Z',
    windows: 'M102 22.5L106 21.5Q118 28 128 37.7L119 38.3Q112 29 102 22.5Z',
    fittings:
      'M46 38Q47 32.5 54 32.5H62L66 38ZM71 41L67.5 28Q67.5 25 71 25Q74 25 75 28L81 41ZM103 41L100 32L102.5 31L107 41Z',
    doorSeams: 'M76 40Q76 52 82 58M123 40Q125 50 121 58',
    shoulderLine: 'M32 40.5Q90 45 160 42.5',
    handles: [[81, 45]],
    mirror: [111, 35],
    headlight: [168, 45],
    tailLight: [19.2, 41.5],
    axleXs: [51, 148],
    wheelRadius: 12,
    sillY: 62,
  },
};
