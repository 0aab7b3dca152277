import type { PushPayload } from '@porthole/protocol';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { PortholeMark } from '../../src/components/PortholeMark';
import { Touchable } from '../../src/components/Touchable';
import { createStyleHook, SHADOWS, SPACING } from '../../src/theme';
import type { FakePushChannel } from '../standIns/fakePushChannel';
import { findDevice } from './devices';

const VISIBLE_DURATION_MS = 8000;

/** Shows the newest notification of the fake push service, as the system would. */
export function PushBanner({ pushChannel }: { pushChannel: FakePushChannel }) {
  const styles = useStyles();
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
    <Touchable
      aria-label={`Notification: ${payload.title}`}
      onPress={openNotification}
      style={[styles.banner, { top }]}
    >
      <PortholeMark size={38} />
      <View style={styles.texts}>
        <AppText variant="callout" weight="semibold" numberOfLines={1}>
          {payload.title}
        </AppText>
        <AppText variant="subhead" numberOfLines={2}>
          {payload.text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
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
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.raised,
  },
  texts: { flex: 1 },
}));
