import { memo, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { fonts } from '../../../src/constants/theme';
import { projectCoordinates, type Point } from '../../../src/features/stations/utils/geometry';
import { i18n } from '../../../src/i18n';
import { CITIES } from '../../seed/cities';
import { convertToPixel, type Camera, type Frame } from './camera';
import {
  createCurvePath,
  createGrids,
  createLinePath,
  NORTH_KOREA,
  RIVERS,
  SOUTH_KOREA,
} from './shapes';

const PALETTES = {
  light: { water: '#BFDFFA', land: '#E9EDF3', road: '#FFFFFF', park: '#D2EBD5', label: '#5B6475' },
  dark: { water: '#0A2238', land: '#252E41', road: '#3B4660', park: '#22402F', label: '#A9B1C2' },
};

/** Below this scale, the labels of neighboring cities overlap. */
const MIN_LABEL_SCALE = 60_000;
const LABEL_OFFSET_PIXELS = 42;

interface BasemapProps {
  camera: Camera;
  frame: Frame;
  isDark: boolean;
}

export const Basemap = memo(({ camera, frame, isDark }: BasemapProps): ReactElement => {
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const createLandPath = (rings: Point[][]) =>
    rings.map(ring => `${createLinePath(camera, frame, ring)}Z`).join('');
  const landPath = createLandPath(SOUTH_KOREA);
  const grids = createGrids(camera, frame);
  const cities = camera.scale >= MIN_LABEL_SCALE ? CITIES : [];

  return (
    <Svg aria-hidden width={frame.width} height={frame.height}>
      <Defs>
        <ClipPath id="land">
          <Path d={landPath} />
        </ClipPath>
      </Defs>
      <Rect width={frame.width} height={frame.height} fill={palette.water} />
      <Path d={createLandPath(NORTH_KOREA)} fill={palette.land} opacity={0.65} />
      <Path d={landPath} fill={palette.land} />
      <G clipPath="url(#land)" fill="none" strokeLinecap="round">
        {grids.map(({ spacing, parks, opacity }) => (
          <G key={spacing} fill={palette.park} opacity={opacity}>
            {parks.map((park, index) => (
              <Rect key={index} {...park} rx={park.height / 3} />
            ))}
          </G>
        ))}
        {grids.map(({ spacing, roadPath, roadWidth, opacity }) => (
          <Path
            key={spacing}
            d={roadPath}
            stroke={palette.road}
            strokeWidth={roadWidth}
            opacity={opacity}
          />
        ))}
        {RIVERS.map(({ width, points }) => (
          <Path
            key={width}
            d={createCurvePath(camera, frame, points)}
            stroke={palette.water}
            strokeWidth={width * camera.scale + 1}
          />
        ))}
      </G>
      {cities.map(city => {
        const { x, y } = convertToPixel(camera, frame, projectCoordinates(city));
        return (
          <Text
            key={city.name.en}
            x={x}
            y={y + LABEL_OFFSET_PIXELS}
            fill={palette.label}
            fontFamily={fonts.semiBold}
            fontSize={13}
            textAnchor="middle"
          >
            {city.name[i18n.language === 'ko' ? 'ko' : 'en']}
          </Text>
        );
      })}
    </Svg>
  );
});
