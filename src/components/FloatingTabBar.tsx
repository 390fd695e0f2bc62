import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Target from 'lucide-react-native/icons/target';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, spacing } from '../constants/theme';
import { createStyles } from '../hooks/createStyles';
import { useTheme } from '../hooks/useTheme';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TAB_ICONS = { Home: House, Results: ClipboardList, Stations: MapPin, Missions: Target };

const SCRIM_HEIGHT = 48;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: (typeof state.routes)[number], isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.scrim}>
        <GradientFill colors={[colors.page, colors.page]} direction="vertical" startOpacity={0} />
      </View>
      <View style={styles.scrimBase} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_ICONS;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              pressedScale={0.92}
              onPress={() => selectTab(route, isSelected)}
              style={styles.tab}
              testID={`tab-${name}`}
            >
              <Icon
                icon={TAB_ICONS[name]}
                size={22}
                color={color}
                strokeWidth={isSelected ? 2.3 : 1.9}
              />
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`tabs.${name}`)}
              </Text>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'box-none',
  },
  // Fades the content out behind the bar, so that no text shows around the home indicator.
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    height: SCRIM_HEIGHT,
    pointerEvents: 'none',
  },
  scrimBase: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: SCRIM_HEIGHT,
    bottom: 0,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
