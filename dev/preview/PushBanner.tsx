import type { PushPayload } from '@porthole/protocol';
import { useEffect, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { PortholeMark } from '../../src/components/PortholeMark';
import { DARK_COLORS, LIGHT_COLORS, SHADOWS, SPACING, TYPOGRAPHY } from '../../src/theme';
import type { FakePushChannel } from '../standIns/fakePushChannel';
import { findDevice } from './devices';

const VISIBLE_DURATION_MS = 15_000;

/** Shows the newest notification of the fake push service, as the system would. */
export function PushBanner({ pushChannel }: { pushChannel: FakePushChannel }) {
  const { mutedSurface, text: color } = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const top = findDevice(useWindowDimensions().width).insets.top + SPACING.xs;
  const [payload, setPayload] = useState<PushPayload>();

  useEffect(
    () => pushChannel.onShownNotificationsChange(payloads => setPayload(payloads.at(-1))),
    [pushChannel],
  );

  useEffect(() => {
    if (!payload) return;
    const timer = setTimeout(() => pushChannel.clearNotification(payload), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload, pushChannel]);

  if (!payload) return null;

  const openNotification = () => {
    void pushChannel.clearNotification(payload);
    pushChannel.emitOpen(payload);
  };

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${payload.title}`}
      onPress={openNotification}
      style={[styles.banner, { top, backgroundColor: mutedSurface }]}
    >
      <PortholeMark size={38} />
      <View style={styles.texts}>
        <Text numberOfLines={1} style={[styles.title, { color }]}>
          {payload.title}
        </Text>
        <Text numberOfLines={2} style={[TYPOGRAPHY.subhead, { color }]}>
          {payload.text}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '96%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: 24,
    boxShadow: SHADOWS.raised,
  },
  texts: { flex: 1 },
  title: { ...TYPOGRAPHY.callout, fontWeight: '600' },
});
