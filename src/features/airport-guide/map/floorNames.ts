import type { TerminalMap } from '@/api/schema';

export function getFloorName(map: TerminalMap, level: number): string {
  return map.floors.find(floor => floor.level === level)?.name ?? String(level);
}
