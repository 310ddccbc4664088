import { ARM_SHEETS } from './arm';
import { LEG_SHEETS } from './leg';
import { TRUNK_SHEETS } from './trunk';

export const SHEETS = [...TRUNK_SHEETS, ...ARM_SHEETS, ...LEG_SHEETS];
export const MUSCLE_IDS = [...new Set(SHEETS.flatMap(({ muscle }) => muscle ?? []))];
