import { type ReactElement, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Platform, ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { PlaceKeeper, PlaceKeeperContext, type RecentPlaces } from './placeKeeper';
import { usePinchToResize } from './useResizeGestures';

interface Props {
  name: string;
  recent: RecentPlaces;
  /** Changes whenever the lines are laid out anew. */
  layoutKey: string;
  style: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scrolling column of a recipe that keeps the cook's place, and resizes its text on a pinch. */
export function ReadingPane({ name, recent, layoutKey, style, contentStyle, children }: Props): ReactElement {
  const [keeper] = useState(() => new PlaceKeeper(name, recent));
  const pinch = usePinchToResize();
  useLayoutEffect(() => keeper.layoutChanged(), [keeper, layoutKey]);

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y" userSelect="text" enableContextMenu>
      <ScrollView
        ref={scroller => keeper.setScroller(scroller)}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        scrollEventThrottle={16}
        onScroll={event => keeper.scrolledTo(event.nativeEvent.contentOffset.y)}
        onContentSizeChange={() => keeper.contentResized()}
        style={[styles.pane, style]}
      >
        <View ref={content => keeper.setContent(content)} collapsable={false} style={contentStyle}>
          <PlaceKeeperContext value={keeper}>{children}</PlaceKeeperContext>
        </View>
      </ScrollView>
    </GestureDetector>
  );
}

interface LineProps {
  id: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Something in a pane that the cook can be reading. */
export function PaneLine({ id, style, children }: LineProps): ReactElement {
  const keeper = use(PlaceKeeperContext);
  const reading = useReadingStyles();
  return (
    <View ref={view => keeper?.setLine(id, view)} collapsable={false} style={[reading.line, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The browser's own scroll anchoring would hold another line, and fight the keeper.
  pane: Platform.OS === 'web' ? ({ overflowAnchor: 'none' } as ViewStyle) : {},
});
