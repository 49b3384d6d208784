import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import {
  MAX_ALERT_CHANGE_COUNT,
  resolveTimedText,
  type AlertChange,
  type AlertsContent,
} from '@/device/widgets';
import { spacing } from '@/theme';

import {
  Badge,
  buildLinkProps,
  Caption,
  EmptyWidget,
  FillColumn,
  Label,
  WidgetCard,
  WidgetIcon,
  WidgetRow,
  type ContextProps,
} from './primitives';

/** Without `change`, the row is blank, so that the other rows keep their positions. */
function ChangeRow({ context, change }: ContextProps & { change: AlertChange | undefined }) {
  if (!change) {
    return <FlexWidget style={styles.change} />;
  }
  const [icon, tone] = change.isDrop ? (['arrowDown', 'success'] as const) : (['arrowUp', 'danger'] as const);
  return (
    <WidgetRow {...buildLinkProps(change.url, change.accessibilityLabel)} style={styles.change}>
      <FillColumn>
        <Label context={context} text={change.title} variant={context.isNarrow ? 'body' : 'value'} />
      </FillColumn>
      <Label context={context} text={change.price} weight="bold" />
      <Badge context={context} label={change.difference} tone={tone} icon={icon} />
    </WidgetRow>
  );
}

export function AlertsWidget({ context, content }: ContextProps & { content: AlertsContent }) {
  const { url, title, asOf, changes } = content;
  if (changes.length === 0) {
    return <EmptyWidget context={context} icon="bell" url={url} state={content.emptyState} />;
  }
  return (
    <WidgetCard context={context} {...buildLinkProps(url, title)} style={styles.card}>
      <WidgetRow style={styles.header}>
        <WidgetIcon name="bell" color={context.colors.accent} width={spacing.lg} />
        <FillColumn>
          <Label context={context} text={title} variant="body" color="accent" />
        </FillColumn>
        {asOf && <Caption context={context} text={resolveTimedText(asOf, context.now)} />}
      </WidgetRow>
      {Array.from({ length: MAX_ALERT_CHANGE_COUNT }, (_, index) => (
        <ChangeRow key={index} context={context} change={changes[index]} />
      ))}
    </WidgetCard>
  );
}

const styles = {
  card: { paddingTop: 14, paddingBottom: spacing.sm },
  header: { marginBottom: spacing.xs },
  change: { flex: 1, height: 0 },
} satisfies Record<string, FlexWidgetStyle>;
