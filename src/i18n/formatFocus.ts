import type { TFunction } from 'i18next';
import { BLOCKS_PER_CYCLE } from '../domain/focusTimer';
import type { FocusPhase } from '../services/generated';

/** "04:05" */
export function formatCountdown(remainingSec: number): string {
  return [Math.floor(remainingSec / 60), remainingSec % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** "Block 2 of 4" or "Short break" */
export function formatPhase(
  t: TFunction,
  phase: FocusPhase,
  blockNumber: number,
): string {
  return phase === 'focus'
    ? t('focus.phase.focus', { blockNumber, blockCount: BLOCKS_PER_CYCLE })
    : t(`focus.phase.${phase}`);
}
