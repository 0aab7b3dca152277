import { Fragment, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { listBreadcrumbs } from './directoryPaths';

const ICONS = { root: 'desktop-outline', home: 'home-outline' } as const;
/** The targets extend over the slashes between them. */
const HORIZONTAL_HIT_SLOP = { left: SPACING.xs, right: SPACING.xs };

interface BreadcrumbsProps {
  path: string;
  homeDirectory: string;
  onOpen(path: string): void;
}

export function Breadcrumbs({ path, homeDirectory, onOpen }: BreadcrumbsProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const breadcrumbs = listBreadcrumbs(path, homeDirectory);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.breadcrumbs}
    >
      {breadcrumbs.map(({ kind, name, path: breadcrumbPath }, index) => {
        const isCurrent = index === breadcrumbs.length - 1;
        const color = isCurrent ? 'text' : 'mutedText';
        return (
          <Fragment key={breadcrumbPath}>
            {index > 0 && (
              <AppText aria-hidden variant="subhead" color="mutedText">
                /
              </AppText>
            )}
            <Touchable
              aria-label={isCurrent ? `Current folder, ${name}` : `Go to ${name}`}
              hitSlop={HORIZONTAL_HIT_SLOP}
              onPress={() => onOpen(breadcrumbPath)}
              style={styles.breadcrumb}
            >
              {kind === 'directory' ? (
                <AppText variant="code" weight="medium" color={color} style={styles.name}>
                  {name}
                </AppText>
              ) : (
                <Icon name={ICONS[kind]} size={18} color={color} />
              )}
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { alignItems: 'center', paddingLeft: 9 },
  breadcrumb: {
    minWidth: MIN_TARGET_SIZE - SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  name: { fontSize: 14 },
});
