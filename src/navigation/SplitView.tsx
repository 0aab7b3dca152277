import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../theme';
import { Sidebar, type SidebarProps } from './Sidebar';

const FULL_WINDOW_ROUTES = ['Welcome', 'ImageViewer'];

interface SplitViewProps extends SidebarProps {
  /** The root stack's screens. */
  children: ReactNode;
}

export function SplitView({ state, navigation, children }: SplitViewProps) {
  const { isSplit } = useLayout();
  const isFullWindow = state.routes.some(route => FULL_WINDOW_ROUTES.includes(route.name));
  return (
    <View style={styles.split}>
      {isSplit && (
        <View style={isFullWindow && styles.hidden}>
          <Sidebar state={state} navigation={navigation} />
        </View>
      )}
      <View style={styles.detail}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  detail: { flex: 1 },
});
