import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PortholeMark } from '../../components/PortholeMark';
import { useHosts } from '../../hooks/useHosts';
import { SPACING } from '../../theme';

export function EmptyDetailPane() {
  const navigation = useNavigation();
  const hasHosts = useHosts().length > 0;
  return (
    <View style={styles.pane}>
      <PortholeMark size={88} />
      <AppText role="heading" variant="title" color="heading" isCentered style={styles.title}>
        {hasHosts ? 'Choose a chat' : 'Your chats will open here'}
      </AppText>
      <AppText variant="callout" color="mutedText" isCentered>
        {hasHosts
          ? 'Pick one from the list, or give an agent something new to do.'
          : 'Add your computer to follow and answer its coding agents.'}
      </AppText>
      {hasHosts && (
        <Button
          label="Start a chat"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('NewChat')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACING.xxl },
  title: { marginTop: SPACING.lg },
  button: { marginTop: SPACING.lg },
});
