import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';

import { Button } from '../Components/Button';
import { Card } from '../Components/Card';
import { Icon } from '../Components/Icon';
import { PersonCard } from '../Components/PersonCard';
import { Screen } from '../Components/Screen';
import { ErrorState, LoadingState } from '../Components/screen-states';
import { createSection } from '../Components/SectionedList/list-sections';
import { SectionedList } from '../Components/SectionedList/SectionedList';
import { SwitchRow } from '../Components/SwitchRow';
import { useKeepAwake } from '../Components/use-keep-awake';
import { WarningCard } from '../Components/WarningCard';
import { formatTime } from '../Formatting/dates';
import { formatNumber } from '../Formatting/text';
import type { RootScreenProps } from '../route-params';
import { useGetRaffleQuery } from '../State/event-endpoints';
import { useAppSelector } from '../State/hooks';
import { selectIsOnline } from '../State/sync-slice';
import type { LocalEvent } from '../Storage/events';
import type { RaffleWinner } from '../Storage/raffle-draws';
import { palette, spacing, textPresets } from '../theme';
import { EventLoader } from './EventLoader';
import { useRaffleDrawPolling, useRegistrationPolling } from './use-event-polling';
import { useIsMotionReduced } from './use-is-motion-reduced';
import { NO_ENTRANTS_MESSAGE, useRaffleDraw } from './use-raffle-draw';
import { WinnerReveal } from './WinnerReveal';

export function RaffleScreen({ navigation, route }: RootScreenProps<'Raffle'>): ReactElement {
  return (
    <EventLoader
      eventId={route.params.eventId}
      renderScreen={event => <RaffleView event={event} onBack={() => navigation.goBack()} />}
    />
  );
}

function renderWinnerCard(winner: RaffleWinner): ReactElement {
  return (
    <PersonCard
      person={winner}
      trailing={<Text style={textPresets.detail}>{formatTime(winner.drawnAt)}</Text>}
    />
  );
}

function RaffleView({ event, onBack }: { event: LocalEvent; onBack: () => void }): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const isMotionReduced = useIsMotionReduced();
  const [excludePreviousWinners, setExcludePreviousWinners] = useState(true);
  const options = { eventId: event.id, excludePreviousWinners };
  const { data: raffle, isError, refetch } = useGetRaffleQuery(options);
  const { draw, isDrawing, startDraw } = useRaffleDraw(options);
  const hasNoEntrants = raffle?.eligibleCount === 0;
  useRegistrationPolling(event.id);
  useRaffleDrawPolling(event.id);
  useKeepAwake();

  function renderDrawState(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={() => void refetch()} />;
    }
    if (raffle === undefined) {
      return <LoadingState />;
    }
    if (isDrawing) {
      return (
        <>
          <ActivityIndicator size="large" color={palette.warning} />
          <Text style={textPresets.messageTitle}>And the winner is…</Text>
        </>
      );
    }
    if (draw) {
      return <WinnerReveal key={draw.drawId} winner={draw.winner} isAnimated={!isMotionReduced} />;
    }
    const hasEveryoneWon = hasNoEntrants && event.checkedInCount > 0;
    return (
      <>
        <Icon
          name="gift-outline"
          size={72}
          color={hasNoEntrants ? palette.mutedText : palette.warning}
        />
        <Text style={textPresets.messageTitle}>
          {hasNoEntrants ? NO_ENTRANTS_MESSAGE : 'Ready to draw'}
        </Text>
        <Text style={textPresets.message}>
          {hasEveryoneWon
            ? 'Everyone who is checked in has already won.'
            : 'Attendees are entered when they check in.'}
        </Text>
      </>
    );
  }

  const previousWinners = createSection({
    key: 'winners',
    title: 'Previous winners',
    items: raffle?.winners.filter(winner => winner.id !== draw?.drawId) ?? [],
    renderItem: renderWinnerCard,
  });

  return (
    <Screen
      title="Raffle"
      onBack={onBack}
      footer={
        <>
          {hasNoEntrants && draw && <Text style={textPresets.message}>{NO_ENTRANTS_MESSAGE}</Text>}
          {/* It stays enabled without entrants, because a draw first syncs and may find some. */}
          <Button
            label={raffle?.winners.length ? 'Draw again' : 'Draw'}
            isBusy={isDrawing}
            onPress={startDraw}
          />
        </>
      }
    >
      <SectionedList
        sections={[previousWinners]}
        scrollResetKey={draw?.drawId}
        header={
          <View style={styles.header}>
            <View style={styles.summary}>
              <Text style={styles.eventName} numberOfLines={1}>
                {event.name}
              </Text>
              {raffle && (
                <Text
                  style={textPresets.detail}
                >{` · ${formatNumber(raffle.eligibleCount)} eligible`}</Text>
              )}
            </View>
            <Card style={styles.drawCard}>{renderDrawState()}</Card>
            {(!isOnline || draw?.isOfflineDraw) && (
              <WarningCard
                icon="cloud-off-outline"
                message="Offline draw: check-ins from other phones may be missing."
              />
            )}
            <SwitchRow
              label="Exclude previous winners"
              value={excludePreviousWinners}
              onChange={setExcludePreviousWinners}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
  summary: { flexDirection: 'row', justifyContent: 'center' },
  eventName: { ...textPresets.detail, flexShrink: 1 },
  drawCard: {
    minHeight: 250,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.section,
    borderWidth: 1,
    borderColor: palette.accent,
    overflow: 'hidden',
  },
});
