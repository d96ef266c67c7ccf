import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { WEEKDAY_NAMES } from '@/domain/calendar/weekday';
import { SPACING } from '@/theme/metrics';
import { FONT_FAMILIES } from '@/theme/textStyles';
import { createThemedStyles } from '@/theme/theme';

import type { DaySummary } from './summarizeWeek';

const TILE_SIZE = 40;
const MIN_GRID_WINDOW_WIDTH = 375;
const MAX_GRID_ENTRY_COUNT = 3;

/** Seven columns where they fit. Seven rows on a narrow phone, with larger text or on full days. */
export function WeekDays({ days }: { days: DaySummary[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isGrid =
    width / fontScale >= MIN_GRID_WINDOW_WIDTH &&
    days.every(({ entries }) => entries.length <= MAX_GRID_ENTRY_COUNT);
  return (
    <View style={isGrid ? styles.grid : styles.list}>
      {days.map((day) => (
        <View
          key={day.weekday}
          accessible
          role="group"
          aria-label={`${WEEKDAY_NAMES[day.weekday]}: ${formatProductNames(day)}`}
          style={isGrid ? styles.column : styles.row}
        >
          {isGrid ? <DayColumn day={day} /> : <DayRow day={day} />}
        </View>
      ))}
    </View>
  );
}

function DayColumn({ day: { weekday, entries } }: { day: DaySummary }): ReactElement {
  return (
    <>
      <AppText variant="label" color="textSecondary">
        {WEEKDAY_NAMES[weekday].charAt(0)}
      </AppText>
      {entries.map(({ product, shortLabel }) => (
        <LabelledTile key={product.id} label={shortLabel}>
          <ProductThumbnail product={product} size={TILE_SIZE} />
        </LabelledTile>
      ))}
      {entries.length === 0 && (
        <LabelledTile label="Rest">
          <RestTile />
        </LabelledTile>
      )}
    </>
  );
}

function DayRow({ day }: { day: DaySummary }): ReactElement {
  const styles = useStyles();
  const [firstEntry] = day.entries;
  return (
    <>
      {firstEntry ? (
        <ProductThumbnail product={firstEntry.product} size={TILE_SIZE} />
      ) : (
        <RestTile />
      )}
      <View style={styles.rowText}>
        <AppText variant="label">{WEEKDAY_NAMES[day.weekday]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatProductNames(day)}
        </AppText>
      </View>
    </>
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

function formatProductNames({ entries }: DaySummary): string {
  return entries.map(({ product }) => product.name).join(', ') || 'Rest';
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  labelledTile: { alignItems: 'center', gap: SPACING.xs },
  tileLabel: { fontFamily: FONT_FAMILIES.regular, letterSpacing: -0.3 },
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
