import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset, useHeaderHeight, useTabBarInset } from '../theme';

interface StateScrollViewProps {
  isTab?: boolean;
  children: ReactNode;
}

/** Holds a loading, empty or error state below the header, and scrolls at large font scales. */
export function StateScrollView({ isTab = false, children }: StateScrollViewProps) {
  const paddingTop = useHeaderHeight();
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const paddingBottom = isTab ? tabBarInset : bottomInset;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop, paddingBottom }}>
      {children}
    </ScrollView>
  );
}
