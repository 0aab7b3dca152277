import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset, useHeaderHeight } from '../../theme';

/** Holds a loading, empty or error state below the header, and scrolls at large font scales. */
export function StateScrollView({ children }: { children: ReactNode }) {
  const paddingTop = useHeaderHeight();
  const paddingBottom = useBottomInset();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop, paddingBottom }}>
      {children}
    </ScrollView>
  );
}
