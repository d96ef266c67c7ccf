import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { FeatureRow } from '@/components/base/FeatureRow';
import { RATINGS } from '@/domain/journal/journalEntry';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { RatingEmoji } from './RatingEmoji';

const SMALLEST_EMOJI_SIZE = 18;
const EMOJI_SIZE_STEP = 6;
const EMOJI_RISE = 9;

/** Explains the journal while it is empty or locked. */
export function JournalIntro({ title, message }: { title: string; message: string }): ReactElement {
  const { gradients } = useTheme();
  return (
    <>
      <LinearGradient colors={gradients.morningSky} style={styles.illustration}>
        {RATINGS.map((rating, index) => (
          <View key={rating} style={{ paddingBottom: index * EMOJI_RISE }}>
            <RatingEmoji rating={rating} size={SMALLEST_EMOJI_SIZE + index * EMOJI_SIZE_STEP} />
          </View>
        ))}
      </LinearGradient>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      <Card style={styles.features}>
        <FeatureRow
          icon="happy-outline"
          title="Two taps a day"
          description="Pick a face and save. That’s it."
        />
        <FeatureRow
          icon="trending-up"
          title="See the trend"
          description="Look past one good or bad day."
        />
        <FeatureRow
          icon="analytics-outline"
          title="Find what helps"
          description="Compare days with and without a product."
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.xxxl,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { gap: SPACING.xs, padding: SPACING.sm },
  features: { gap: SPACING.lg },
});
