import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StackNavigation } from '@/app/routes';
import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { IconTile } from '@/components/base/IconTile';
import { SectionTitle } from '@/components/base/SectionTitle';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { formatCount } from '@/domain/text/formatCount';
import { useUpgradeStore } from '@/store/appContext';
import { SPACING } from '@/theme/metrics';

import { FindingCard } from './FindingCard';
import type { ReportRow } from './listReportRows';

export function ReportRowView({ row }: { row: ReportRow }): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const requirePro = useUpgradeStore((state) => state.requirePro);
  switch (row.type) {
    case 'title':
      return <SectionTitle title={row.title} icon={row.icon} color={row.color} count={row.count} />;
    case 'caption':
      return (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          {row.text}
        </AppText>
      );
    case 'finding':
      return (
        <FindingCard
          finding={row.finding}
          products={row.products}
          isTrace={row.isTrace}
          onFixWeek={() => navigation.navigate('SchedulePreview')}
        />
      );
    case 'lockedSynergies':
      return (
        <LinkCard
          image={<IconTile icon="lock-closed-outline" size={44} />}
          title={`${formatCount(row.count, 'pair works', 'pairs work')} better together`}
          note="See which with Dewlayer Pro"
          onPress={() => requirePro('synergies')}
        />
      );
    case 'productNote':
      return (
        <LinkCard
          image={<ProductThumbnail product={row.product} />}
          title={row.product.name}
          note={row.note}
          onPress={() => navigation.navigate('ProductEdit', { productId: row.product.id })}
        />
      );
  }
}

interface LinkCardProps {
  image: ReactElement;
  title: string;
  note: string;
  onPress: () => void;
}

function LinkCard({ image, title, note, onPress }: LinkCardProps): ReactElement {
  return (
    <Card variant="row" onPress={onPress}>
      {image}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACING.xs },
  text: { flex: 1, gap: 2 },
});
