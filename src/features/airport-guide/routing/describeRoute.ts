import { t } from 'i18next';

import { formatTime } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import type { GuideFlights } from '../guideFlights';
import type { NavigationPlan } from '../hooks/useNavigationPlan';
import type { CheckpointWaits } from '../securityWaits';
import type { PlannedRoute } from './routeStarts';

const LANDSIDE_START_KINDS = ['checkIn', 'entrance', 'baggageClaim'];

interface RouteDescription {
  title: string;
  details: string;
}

/** A route from check-in passes security even on a map that lacks the checkpoint. */
function passesSecurity(route: PlannedRoute): boolean {
  return route.checkpointIndex !== null || LANDSIDE_START_KINDS.includes(route.start.kind);
}

export function describeRouteTime(
  route: PlannedRoute,
  gate: string,
  checkpointWaits: CheckpointWaits,
): RouteDescription {
  const minutes = Math.max(route.walkMinutes, 1);
  const waitMinutes = route.checkpointIndex === null ? null : checkpointWaits[route.checkpointIndex];
  if (waitMinutes !== null) {
    return {
      title: t('airportGuide:route.title', { minutes: minutes + waitMinutes, gate }),
      details: t('airportGuide:route.walkAndWait', { minutes, waitMinutes }),
    };
  }
  if (passesSecurity(route)) {
    return {
      title: t('airportGuide:route.titleWithoutWait', { minutes, gate }),
      details: t('airportGuide:route.walkAndUnknownWait', { minutes }),
    };
  }
  return {
    title: t('airportGuide:route.title', { minutes, gate }),
    details: t('airportGuide:route.walk', { minutes }),
  };
}

function describeDeadline({ departure }: GuideFlights): string | undefined {
  if (departure?.boardingAt) {
    return t('airportGuide:route.boards', { time: formatTime(departure.boardingAt) });
  }
  return (
    departure?.departureAt && t('airportGuide:route.departs', { time: formatTime(departure.departureAt) })
  );
}

function getMissingRouteReason({ gateName, gate, isStepFree }: NavigationPlan, flights: GuideFlights) {
  if (!gateName) {
    return flights.departure ? 'unannounced' : 'noGate';
  }
  if (!gate) {
    return 'unmapped';
  }
  return isStepFree ? 'noStepFree' : 'unreachable';
}

export function describePlan(plan: NavigationPlan, flights: GuideFlights): RouteDescription {
  const { route, gateName, checkpointWaits } = plan;
  if (route && gateName) {
    const { title, details } = describeRouteTime(route, gateName, checkpointWaits);
    const summary = passesSecurity(route) ? details : t('airportGuide:route.onFoot');
    return { title, details: joinDetails(summary, describeDeadline(flights)) };
  }
  const reason = getMissingRouteReason(plan, flights);
  return {
    title: t(`airportGuide:route.${reason}Title`, { gate: gateName }),
    details: t(`airportGuide:route.${reason}Message`),
  };
}
