import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Divider';
import { ListRow } from '@/components/base/ListRow';
import { useServices } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

export function AboutCard(): ReactElement {
  const { device } = useServices();
  return (
    <Card variant="list">
      <View style={styles.note}>
        <ListRow
          icon="lock-closed-outline"
          title="Private by design"
          subtitle="No account, tracking or analytics. Your products and journal leave this phone only in a backup that you send. Purchases go through your app store."
        />
      </View>
      <Divider />
      <View style={styles.note}>
        <ListRow
          icon="medkit-outline"
          title="Not medical advice"
          subtitle="Dewlayer gives general information, and your prescriber’s directions come first. If you get swelling, blisters or lasting burning, stop and seek advice."
        />
      </View>
      <Divider />
      <ListRow icon="information-circle-outline" title="Version" value={device.getAppVersion()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.xs },
});
