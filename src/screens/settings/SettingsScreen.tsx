import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useActions } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useSettings';
import { FORM_WIDTH, SPACING, useLayout } from '../../theme';
import { APP_VERSION } from './appVersion';
import { CacheSettings } from './CacheSettings';
import { DefaultSettings } from './DefaultSettings';
import { NotificationSettings } from './NotificationSettings';

/** The narrowest pane whose rows fit in two columns at the default font scale. */
const TWO_COLUMN_MIN_WIDTH = 500;
const TWO_COLUMN_MAX_WIDTH = 960;

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const appearance = useSettings(settings => settings.appearance);
  const { updateSettings } = useActions();
  const { fontScale } = useWindowDimensions();
  const hasTwoColumns = useLayout().paneWidth >= TWO_COLUMN_MIN_WIDTH * fontScale;
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  return (
    <ScrollScreen
      title="Settings"
      isTab
      maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : FORM_WIDTH}
    >
      <View
        testID="settings-columns"
        style={[styles.stack, { flexDirection: hasTwoColumns ? 'row' : 'column' }]}
      >
        <View style={columnStyle}>
          <Section title="Appearance">
            <SegmentedControl
              label="Appearance"
              options={APPEARANCES}
              value={appearance}
              onChange={value => updateSettings({ appearance: value })}
            />
          </Section>
          <DefaultSettings />
          <NotificationSettings />
        </View>
        <View style={columnStyle}>
          <CacheSettings />
          <Section title="About">
            <Card>
              <Row
                icon="information-circle-outline"
                label="About Porthole"
                value={APP_VERSION}
                onPress={() => navigation.navigate('About')}
              />
              <Row
                icon="document-text-outline"
                label="Licenses"
                onPress={() => navigation.navigate('Licenses')}
              />
            </Card>
          </Section>
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.xl },
  column: { flex: 1 },
});
