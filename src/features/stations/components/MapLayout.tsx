import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components';
import { spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import type { MapViewProps } from '../../../platform/mapView';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { ListPanel } from './ListPanel';

const ESTIMATED_FILTER_BAR_HEIGHT = 112;
/** The panel's header and about two rows. */
const COLLAPSED_CONTENT_HEIGHT = 236;
const MAX_COLLAPSED_RATIO = 0.5;

interface MapLayoutProps {
  renderMap: (insets: MapViewProps['insets']) => ReactNode;
  filterBar: ReactNode;
  list: ReactNode;
  listTitle: string;
  listCaption: string | undefined;
  isListExpanded: boolean;
  /** Makes room for the station sheet. */
  isListHidden: boolean;
  onListExpandedChange: (isExpanded: boolean) => void;
  onLocate: () => void;
}

/** A full-screen map with the filter bar over its top and the list panel over its bottom. */
export function MapLayout({
  renderMap,
  filterBar,
  list,
  listTitle,
  listCaption,
  isListExpanded,
  isListHidden,
  onListExpandedChange,
  onLocate,
}: MapLayoutProps): ReactElement {
  const { t } = useTranslation('stations');
  const styles = useStyles();
  const filterBarTop = useSafeAreaInsets().top + spacing.sm;
  const bottomClearance = useBottomClearance();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [filterBarHeight, setFilterBarHeight] = useState(ESTIMATED_FILTER_BAR_HEIGHT);
  useAndroidBack(isListExpanded, () => onListExpandedChange(false));

  const top = filterBarTop + filterBarHeight;
  const bottom = Math.min(bottomClearance + COLLAPSED_CONTENT_HEIGHT, height * MAX_COLLAPSED_RATIO);

  return (
    // A hidden tab reports a size of 0, which must not move the camera.
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <View style={styles.map} aria-hidden={isListExpanded}>
        {renderMap({ top, bottom })}
      </View>
      <View
        style={{ marginTop: filterBarTop }}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && setFilterBarHeight(layout.height)
        }
      >
        {filterBar}
      </View>
      {!isListExpanded && !isListHidden && (
        <View style={[styles.locateButton, { bottom: bottom + spacing.lg }]}>
          <IconButton
            icon={LocateFixed}
            tone="primary"
            accessibilityLabel={t('locate')}
            onPress={onLocate}
          />
        </View>
      )}
      <ListPanel
        title={listTitle}
        caption={listCaption}
        collapsedHeight={isListHidden ? 0 : bottom}
        expandedHeight={height - top}
        isExpanded={isListExpanded}
        onExpandedChange={onListExpandedChange}
      >
        {list}
      </ListPanel>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  map: { position: 'absolute', inset: 0 },
  locateButton: { position: 'absolute', right: spacing.lg },
}));
