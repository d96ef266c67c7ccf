import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';

import type { StackNavigation } from '@/app/routes';
import { Header } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import type { LocalDate } from '@/domain/calendar/localDate';
import { computeTrend, TREND_DAY_COUNT } from '@/domain/journal/computeTrend';
import { countConcerns } from '@/domain/journal/countConcerns';
import { listEntries } from '@/domain/journal/journalCalendar';
import { useJournalStore } from '@/store/appContext';

import { UnreadableRecordsNotice } from '../../recovery/UnreadableRecordsNotice';
import { JournalIntro } from '../JournalIntro';
import { useToday } from '../useToday';
import { ConcernsCard } from './ConcernsCard';
import { EntryList } from './EntryList';
import { InsightsLink } from './InsightsLink';
import { LogButton } from './LogButton';
import { TrendCard } from './TrendCard';

export function JournalOverview(): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const today = useToday();
  const entriesByMonth = useJournalStore((state) => state.entriesByMonth);
  const entries = useMemo(() => listEntries(entriesByMonth), [entriesByMonth]);
  const trend = useMemo(() => computeTrend(entries, today), [entries, today]);
  const concernCounts = useMemo(() => countConcerns(entries, today), [entries, today]);

  const openEntry = useCallback(
    (date: LocalDate) => navigation.navigate('JournalEntry', { date }),
    [navigation],
  );

  if (entries.length === 0) {
    return (
      <Screen
        isTab
        header={<Header title="Journal" />}
        footer={<LogButton onOpenEntry={openEntry} />}
      >
        <UnreadableRecordsNotice />
        <JournalIntro
          title="Start your skin journal"
          message="Note how your skin is each day. After a week you can see where it’s heading."
        />
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <Header
          title="Journal"
          subtitle={`${trend.loggedDayCount} of the last ${TREND_DAY_COUNT} days logged`}
          action={<LogButton isCompact onOpenEntry={openEntry} />}
        />
      }
    >
      <EntryList entries={entries} today={today} onOpenEntry={openEntry}>
        <UnreadableRecordsNotice />
        <TrendCard trend={trend} today={today} />
        <InsightsLink entries={entries} onPress={() => navigation.navigate('Insights')} />
        {trend.loggedDayCount > 0 && (
          <ConcernsCard concernCounts={concernCounts} loggedDayCount={trend.loggedDayCount} />
        )}
      </EntryList>
    </Screen>
  );
}
