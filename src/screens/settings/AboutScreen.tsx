import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PortholeMark } from '../../components/PortholeMark';
import { Row } from '../../components/Row';
import { BackButton } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { SPACING } from '../../theme';
import { APP_VERSION } from './appVersion';

export function AboutScreen() {
  return (
    <ScrollScreen title="About" leading={<BackButton />}>
      <View style={styles.identity}>
        <PortholeMark size={88} />
        <AppText role="heading" variant="title" color="heading" style={styles.name}>
          Porthole
        </AppText>
        <AppText variant="subhead" color="mutedText" selectable>
          Version {APP_VERSION}
        </AppText>
      </View>
      <Section
        title="Your privacy"
        footnote="Agents run on your computer, under your own accounts, terms and charges. Porthole isn’t affiliated with the makers of Claude Code, Codex or OMP."
      >
        <Card>
          <Row
            icon="eye-off-outline"
            label="No account, ads or analytics"
            description="There is no chat server in between."
          />
          <Row
            icon="lock-closed-outline"
            label="Straight to your computer"
            description="Chats and images travel over SSH."
          />
          <Row
            icon="key-outline"
            label="Sign-ins stay on this device"
            description="Passwords and keys are in its keychain."
          />
          <Row
            icon="notifications-outline"
            label="Notifications are optional"
            description="They pass through Apple or Google, and a relay that stores nothing."
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.md },
});
