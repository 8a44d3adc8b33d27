import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../../../components';
import { styles } from '../styles';

const HEIGHT = 220;
const BLOCK_WIDTH = 400;
/** The block repeats, so that the drawing fills the width at any height. */
const BLOCK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3].map(
  index => index * BLOCK_WIDTH,
);
const VIEW_BOX = `${BLOCK_OFFSETS[0]} 0 ${BLOCK_OFFSETS.length * BLOCK_WIDTH} ${HEIGHT}`;
const UNIT_WIDTH = 24;
const FLOOR_HEIGHT = 32;
const WALL_MARGIN = 8;

/** One string for each floor, top floor first, in which "#" is a lit door. */
const BUILDINGS = [
  { x: 22, floors: ['#.#.', '##.#', '####'] },
  { x: 138, floors: ['...#.', '.#...', '#..##', '###.#', '#####'] },
  { x: 286, floors: ['...', '.#.', '#..', '#.#'] },
];
const STARS = [
  { x: 40, y: 52, radius: 4 },
  { x: 96, y: 14, radius: 3 },
  { x: 112, y: 70, radius: 2.5 },
  { x: 296, y: 30, radius: 5 },
  { x: 362, y: 8, radius: 3 },
];

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function drawStar({ x, y, radius }: (typeof STARS)[number]): string {
  const curve = `Q${x} ${y} `;
  return `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}z`;
}

function drawBuildings() {
  const paths = { walls: '', trim: '', litDoors: '', darkDoors: '' };
  for (const { x, floors } of BUILDINGS) {
    const width = (floors[0]?.length ?? 0) * UNIT_WIDTH + 2 * WALL_MARGIN;
    const top = HEIGHT - floors.length * FLOOR_HEIGHT - WALL_MARGIN;
    paths.walls += drawRectangle(x, top, width, HEIGHT - top);
    paths.trim += `M${x - 5} ${top}l18 -14h${width - 26}l18 14z`;
    floors.forEach((floor, floorIndex) => {
      const floorY = top + (floorIndex + 1) * FLOOR_HEIGHT;
      paths.trim += drawRectangle(x - 2, floorY, width + 4, 2.5);
      [...floor].forEach((door, doorIndex) => {
        const doorX = x + WALL_MARGIN + doorIndex * UNIT_WIDTH + 6;
        const layer = door === '#' ? 'litDoors' : 'darkDoors';
        paths[layer] += `M${doorX} ${floorY}v-17q0 -3 3 -3h6q3 0 3 3v17z`;
      });
    });
  }
  return paths;
}

const BUILDING_PATHS = drawBuildings();
const STAR_PATH = STARS.map(drawStar).join('');

/** Apartment buildings at night. The drawing takes the height that the form leaves. */
export function BuildingsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width="100%"
        height="100%"
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {BLOCK_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(${offset} 0)`}>
            <Path d={STAR_PATH} fill={colors.textMuted} />
            <Path d={BUILDING_PATHS.walls} fill={colors.surfaceRaised} />
            <Path d={BUILDING_PATHS.darkDoors} fill={colors.background} />
            <Path
              d={BUILDING_PATHS.litDoors}
              fill={colors.primary}
              opacity={0.75}
            />
            <Path d={BUILDING_PATHS.trim} fill={colors.border} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
