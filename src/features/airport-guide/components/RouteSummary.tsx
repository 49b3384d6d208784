import Accessibility from 'lucide-react-native/icons/accessibility';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common';
import { Chip, ChipRow, Column, IconTile, Row, Text, TextButton } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { size, spacing } from '@/theme';

import type { GuideFlights } from '../guideFlights';
import { setStepFree } from '../guideStore';
import type { NavigationPlan } from '../hooks/useNavigationPlan';
import { describePlan } from '../routing/describeRoute';

export type RouteSheetName = 'steps' | 'start' | 'gate' | 'waits';

interface RouteSummaryProps {
  plan: NavigationPlan;
  flights: GuideFlights;
  onOpenSheet: (name: RouteSheetName) => void;
}

export function RouteSummary({ plan, flights, onOpenSheet }: RouteSummaryProps) {
  const { t } = useTranslation('airportGuide');
  const hasLargeText = useHasLargeText();
  const { title, details } = describePlan(plan, flights);
  const { route, gate, isStepFree } = plan;
  const { departure } = flights;
  return (
    <View>
      <Column gap="sm" style={styles.summary}>
        <Row gap="md" style={styles.headline}>
          {!hasLargeText && <IconTile icon={Footprints} tone={route ? 'accent' : 'neutral'} />}
          <Column fill>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="caption" color="caption">
              {details}
            </Text>
          </Column>
          {route && <TextButton label={t('route.steps')} onPress={() => onOpenSheet('steps')} />}
        </Row>
        {departure?.gate && departure.previousGate ? (
          <View role="alert" aria-live="polite">
            <Notice
              icon={TriangleAlert}
              message={t('route.gateChanged', { previous: departure.previousGate, gate: departure.gate })}
            />
          </View>
        ) : null}
        {gate && plan.isArrivalGateMissing && (
          <Notice icon={Info} tone="neutral" message={t('route.arrivalGateUnknown')} />
        )}
      </Column>
      <View style={styles.chips}>
        <ChipRow>
          {gate && (
            <Chip
              role="button"
              label={route ? t('route.from', { start: route.start.label }) : t('starts.title')}
              hasChevron
              onPress={() => onOpenSheet('start')}
            />
          )}
          <Chip
            role="button"
            label={gate ? t('route.to', { gate: gate.name }) : t('route.chooseGate')}
            icon={gate ? undefined : PlaneTakeoff}
            hasChevron
            onPress={() => onOpenSheet('gate')}
          />
          {gate && (
            <Chip
              label={t('route.stepFree')}
              icon={Accessibility}
              isSelected={isStepFree}
              onPress={() => setStepFree(!isStepFree)}
            />
          )}
          <Chip
            role="button"
            label={t('waits.title')}
            icon={ShieldCheck}
            onPress={() => onOpenSheet('waits')}
          />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg },
  headline: { minHeight: size.touchTarget },
  // The venue filters follow with padding of their own.
  chips: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
