import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconTile } from '../../../components';
import { MISSION_KIND_STYLES } from '../../../constants/catalog';
import { useTheme } from '../../../hooks/useTheme';
import type { Mission } from '../utils/periods';

/** Returns the path of the glass from its bottom up to `level`, between 0 and 1. */
function buildGlassPath(level: number): string {
  const top = 22 - 20 * level;
  const flare = 2 * level;
  return `M6.5 22H17.5L${17.5 + flare} ${top}H${6.5 - flare}Z`;
}

function GlassLevelTile({ level }: { level: number }): ReactElement {
  const { text, tint, graphic } = useTheme().tones.primary;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: tint }]}>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path d={buildGlassPath(level)} fill={graphic} opacity={0.55} />
        <Path
          d={buildGlassPath(1)}
          fill="none"
          stroke={text}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface MissionIconProps {
  mission: Mission;
  progress: number;
}

export function MissionIcon({ mission, progress }: MissionIconProps): ReactElement {
  return mission.kind === 'water' ? (
    <GlassLevelTile level={Math.min(progress / mission.target, 1)} />
  ) : (
    <IconTile {...MISSION_KIND_STYLES[mission.kind]} />
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
});
