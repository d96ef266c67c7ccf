import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { SPACING } from '@/theme/metrics';
import { FONT_NAME_BY_WEIGHT } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

import type { DaySummary } from './summarizeWeek';

const TILE_SIZE = 40;
const MIN_GRID_WINDOW_WIDTH = 375;
const MAX_GRID_ENTRY_COUNT = 3;

/**
 * Seven columns where they fit, and seven rows on a narrow phone, with larger text or on full days.
 * Seven equal days are one row.
 */
export function WeekDays({ days }: { days: DaySummary[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();

  const [firstDay] = days;
  if (firstDay && new Set(days.map(formatProductNames)).size === 1) {
    return <DayRow title="Every day" day={firstDay} />;
  }

  const isGrid =
    width / fontScale >= MIN_GRID_WINDOW_WIDTH &&
    days.every(({ entries }) => entries.length <= MAX_GRID_ENTRY_COUNT);
  const Day = isGrid ? DayColumn : DayRow;
  return (
    <View style={isGrid ? styles.grid : styles.list}>
      {days.map((day) => (
        <Day key={day.weekday} title={WEEKDAY_NAMES[day.weekday]} day={day} />
      ))}
    </View>
  );
}

interface DayProps {
  title: string;
  day: DaySummary;
}

function DayColumn({ title, day }: DayProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={formatDayLabel(title, day)} style={styles.column}>
      <AppText variant="label" color="textSecondary">
        {title.charAt(0)}
      </AppText>
      {day.entries.map(({ product, shortLabel }) => (
        <LabelledTile key={product.id} label={shortLabel}>
          <ProductThumbnail product={product} size={TILE_SIZE} />
        </LabelledTile>
      ))}
      {day.entries.length === 0 && (
        <LabelledTile label="Rest">
          <RestTile />
        </LabelledTile>
      )}
    </View>
  );
}

function DayRow({ title, day }: DayProps): ReactElement {
  const styles = useStyles();
  const [firstEntry] = day.entries;
  return (
    <View accessible role="group" aria-label={formatDayLabel(title, day)} style={styles.row}>
      {firstEntry ? (
        <ProductThumbnail product={firstEntry.product} size={TILE_SIZE} />
      ) : (
        <RestTile />
      )}
      <View style={styles.rowText}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatProductNames(day)}
        </AppText>
      </View>
    </View>
  );
}

function LabelledTile({
  label,
  children,
}: {
  label: string;
  children: ReactElement;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.labelledTile}>
      {children}
      <AppText
        variant="tag"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.tileLabel}
      >
        {label}
      </AppText>
    </View>
  );
}

function RestTile(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.restTile}>
      <Icon name="leaf" size={18} color="synergy" />
    </View>
  );
}

function formatDayLabel(title: string, day: DaySummary): string {
  return `${title}: ${formatProductNames(day)}`;
}

function formatProductNames({ entries }: DaySummary): string {
  return entries.map(({ product }) => product.name).join(', ') || 'Rest';
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  labelledTile: { alignItems: 'center', gap: SPACING.xs },
  tileLabel: { fontFamily: FONT_NAME_BY_WEIGHT.regular, letterSpacing: -0.3 },
  list: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowText: { flex: 1 },
  restTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 11,
    backgroundColor: colors.synergyFill,
  },
}));
