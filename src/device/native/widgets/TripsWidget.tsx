import { t } from 'i18next';
import { FlexWidget, type FlexWidgetStyle, type HexColor } from 'react-native-android-widget';

import {
  findCurrentEntry,
  resolveTimedText,
  type EntryFlight,
  type TripEntry,
  type TripsContent,
} from '@/device/widgets';
import { countMinutesBetween, DAY_MINUTES, formatCountdown } from '@/i18n/countdown';
import { DETAIL_SEPARATOR, joinDetails } from '@/i18n/text';
import { radius, size } from '@/theme';

import {
  Badge,
  buildLinkProps,
  Caption,
  EmptyWidget,
  FillColumn,
  IconTile,
  Label,
  Tile,
  WidgetCard,
  WidgetIcon,
  WidgetRow,
  type ContextProps,
} from './primitives';

const TILE_WIDTH = 32;
const LINE_DOT_COUNT = 12;
const COUNTDOWN_STEP_MINUTES = 15;

/** Android redraws a widget only every 15 to 30 minutes, and an upper bound stays true in between. */
function formatUpperBound(minuteCount: number): string {
  if (minuteCount >= 2 * DAY_MINUTES) {
    return formatCountdown(minuteCount);
  }
  const minutes = Math.ceil(minuteCount / COUNTDOWN_STEP_MINUTES) * COUNTDOWN_STEP_MINUTES;
  return minutes < 60
    ? t('widgets:underMinutes', { minutes })
    : t('widgets:underHours', { hours: Math.ceil(minutes / 60) });
}

function EntryTile({ context, entry: { kind, flight } }: ContextProps & { entry: TripEntry }) {
  if (!flight) {
    const [icon, tone] = kind === 'hotel' ? (['bed', 'hotel'] as const) : (['car', 'success'] as const);
    return <IconTile context={context} icon={icon} tone={tone} width={TILE_WIDTH} />;
  }
  return (
    <Tile width={TILE_WIDTH} color={(flight.airlineColor as HexColor | null) ?? context.colors.neutralFill}>
      <Label context={context} text={flight.airlineCode} variant="caption" weight="bold" color="onFill" />
    </Tile>
  );
}

function EntryHeader({ context, entry }: ContextProps & { entry: TripEntry }) {
  const { status, gate } = entry.flight ?? {};
  return (
    <WidgetRow>
      {!(context.isNarrow && gate) && <EntryTile context={context} entry={entry} />}
      <Label context={context} text={entry.label} />
      <FillColumn>{status && <Badge context={context} {...status} />}</FillColumn>
      {gate && (
        <FlexWidget style={{ ...styles.gate, backgroundColor: context.colors.accentTint }}>
          <Label context={context} text={gate} weight="bold" color="accent" />
        </FlexWidget>
      )}
    </WidgetRow>
  );
}

function Route({ context, flight }: ContextProps & { flight: EntryFlight }) {
  const dotStyle = { ...styles.dot, backgroundColor: context.colors.strongBorder };
  const line = (
    <FlexWidget style={styles.line}>
      {Array.from({ length: LINE_DOT_COUNT }, (_, index) => (
        <FlexWidget key={index} style={dotStyle} />
      ))}
    </FlexWidget>
  );
  return (
    <WidgetRow>
      <Label context={context} text={flight.origin} variant="hero" weight="bold" />
      {line}
      <WidgetIcon name="plane" color={context.colors.accent} width={size.iconLarge} />
      {line}
      <Label context={context} text={flight.destination} variant="hero" weight="bold" />
    </WidgetRow>
  );
}

export function TripsWidget({ context, content }: ContextProps & { content: TripsContent }) {
  const { now, isNarrow } = context;
  const entry = findCurrentEntry(content, now);
  if (!entry) {
    return <EmptyWidget context={context} icon="luggage" url={content.url} state={content.emptyState} />;
  }
  const { flight } = entry;
  const countdown = [
    `${entry.countdownPrefix} ${formatUpperBound(countMinutesBetween(now, entry.at))}`,
    resolveTimedText(entry.time, now),
  ].join(isNarrow ? '\n' : DETAIL_SEPARATOR);
  const asOf = resolveTimedText(entry.asOf, now);
  const summary = joinDetails(entry.label, entry.title, flight?.status?.label, flight?.gate, countdown, asOf);
  return (
    <WidgetCard context={context} {...buildLinkProps(entry.url, summary)} style={styles.card}>
      <EntryHeader context={context} entry={entry} />
      {flight ? (
        <Route context={context} flight={flight} />
      ) : (
        <Label context={context} text={entry.title} variant="display" weight="bold" />
      )}
      <WidgetRow>
        <FillColumn>
          <Label context={context} text={countdown} variant="body" color="accent" maxLines={2} />
        </FillColumn>
        <Caption context={context} text={asOf} />
      </WidgetRow>
    </WidgetCard>
  );
}

const styles = {
  card: { justifyContent: 'space-evenly' },
  gate: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.tile },
  line: { flex: 1, width: 0, flexDirection: 'row', justifyContent: 'space-between' },
  dot: { width: 2, height: 2, borderRadius: 1 },
} satisfies Record<string, FlexWidgetStyle>;
