import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { FeatureRow } from '@/components/base/FeatureRow';
import { SPACING } from '@/theme/metrics';

export function EmptyShelf(): ReactElement {
  return (
    <>
      <AppText role="heading" variant="display" align="center" style={styles.title}>
        Add a product to build your routine
      </AppText>
      <Card>
        <FeatureRow
          icon="layers-outline"
          title="The right order"
          description="Lightest first, morning and evening"
        />
        <FeatureRow
          icon="shield-checkmark-outline"
          title="Clashes caught"
          description="Before they reach your skin"
        />
        <FeatureRow
          icon="lock-closed-outline"
          title="Private"
          description="No account. Nothing leaves this phone."
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    alignSelf: 'center',
    maxWidth: 280,
    paddingTop: SPACING.xxxl,
    paddingBottom: SPACING.md,
  },
});
