import type { Gate, TerminalMap } from '@/api/schema';

/** Returns `C7` for `c7`, `C 07`, `C-7` and `Gate C7`, which is how a map spells it. */
function normalizeGateName(text: string): string {
  return text
    .toUpperCase()
    .replace(/\bGATES?\b|[^A-Z0-9]/g, '')
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');
}

/** Doors such as `B12A` share the waiting area of `B12`, so either name finds the other. */
export function findGate(map: TerminalMap, text: string | null | undefined): Gate | undefined {
  if (!text) {
    return undefined;
  }
  const name = normalizeGateName(text);
  const baseName = name.replace(/(\d)[A-Z]$/, '$1');
  return [name, baseName, `${baseName}A`]
    .map(candidate => map.gates.find(gate => gate.name === candidate))
    .find(Boolean);
}
