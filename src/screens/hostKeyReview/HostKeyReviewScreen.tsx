import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Icon } from '../../components/Icon';
import { InlineCode } from '../../components/markdown/MarkdownText';
import { CloseButton } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import type { HostKeyReview } from '../../connection/userPrompts';
import { useActions } from '../../hooks/useApp';
import { useHostKeyReview } from '../../hooks/useHosts';
import { RADII, SPACING, TONE_COLORS, useTheme } from '../../theme';
import { describeReview } from './describeReview';
import { FingerprintBox } from './FingerprintBox';

export function HostKeyReviewScreen() {
  const { colors } = useTheme();
  const { answerHostKeyReview } = useActions();
  const pendingReview = useHostKeyReview();
  // An answered review stays on screen while the screen slides away.
  const [review, setReview] = useState(pendingReview);
  // A confirmation belongs to one review, so it cannot accept the key of the next one.
  const [reviewToConfirm, setReviewToConfirm] = useState<HostKeyReview>();
  if (pendingReview && pendingReview !== review) setReview(pendingReview);
  if (!review) return null;

  const { icon, tone, title, message, trustLabel, mismatch } = describeReview(review);
  const isConfirming = pendingReview !== undefined && pendingReview === reviewToConfirm;

  function handleConfirmation(isConfirmed: boolean) {
    setReviewToConfirm(undefined);
    if (isConfirmed) answerHostKeyReview(true);
  }

  return (
    <ScrollScreen title="Review host key" leading={<CloseButton />}>
      <View style={styles.summary}>
        <View style={[styles.iconCircle, { backgroundColor: colors[TONE_COLORS[tone].fill] }]}>
          <Icon
            name={icon}
            size={30}
            color={tone === 'neutral' ? 'text' : TONE_COLORS[tone].text}
          />
        </View>
        <AppText role="heading" variant="title" color="heading">
          {title}
        </AppText>
        <AppText variant="callout" color="secondaryText">
          {message}
        </AppText>
      </View>
      {mismatch && (
        <Section title={mismatch.expectedKeyLabel}>
          {review.expectedFingerprints.map(fingerprint => (
            <FingerprintBox key={fingerprint} fingerprint={fingerprint} />
          ))}
        </Section>
      )}
      <Section title={mismatch ? 'Key it shows now' : 'Fingerprint'}>
        <FingerprintBox
          fingerprint={review.presentedFingerprint}
          color={mismatch ? 'danger' : 'text'}
        />
        {review.kind !== 'pairing_match' && (
          <AppText variant="caption" color="mutedText" style={styles.hint}>
            To check, run <InlineCode code="porthole pair" /> on that computer and compare the
            fingerprint.
          </AppText>
        )}
      </Section>
      {/* These scroll with the content, so that no window shows them before the fingerprints. */}
      <View style={styles.buttons}>
        {mismatch ? (
          <Button label={trustLabel} variant="danger" onPress={() => setReviewToConfirm(review)} />
        ) : (
          <Button label={trustLabel} onPress={() => answerHostKeyReview(true)} />
        )}
        <Button
          label="Cancel"
          variant={mismatch ? 'primary' : 'secondary'}
          onPress={() => answerHostKeyReview(false)}
        />
      </View>
      <ConfirmationSheet
        confirmation={isConfirming ? mismatch?.confirmation : undefined}
        onAnswer={handleConfirmation}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
  buttons: { marginTop: 'auto', gap: SPACING.sm },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
