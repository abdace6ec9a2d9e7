import type { DecimalValue } from '@/lib/number/decimal';

import { deriveAliases } from './deriveAliases';
import type { Unit } from './unit';

type UnitNames = Pick<Unit, 'id' | 'name' | 'symbol' | 'aliases'>;

export function buildUnitNames(
  name: string,
  symbol: string,
  aliases: readonly string[] = [],
): UnitNames {
  return {
    id: name.toLowerCase().replace(/ /g, '-'),
    name,
    symbol,
    aliases: [...aliases, ...deriveAliases(name, symbol)],
  };
}

/** Defines a unit that equals `factor` base units. */
export function defineUnit(
  name: string,
  symbol: string,
  factor: DecimalValue,
  aliases?: readonly string[],
): Unit {
  return {
    ...buildUnitNames(name, symbol, aliases),
    convertToBase: (value) => value.times(factor),
    convertFromBase: (baseValue) => baseValue.div(factor),
  };
}

/** Defines a unit that is written in several `parts`, largest first. */
export function defineCompoundUnit(
  id: string,
  name: string,
  parts: readonly [Unit, ...Unit[]],
  aliases?: readonly string[],
): Unit {
  const [{ convertToBase, convertFromBase }] = parts;
  return {
    id,
    name,
    symbol: parts.map(({ symbol }) => symbol).join(' '),
    aliases,
    parts,
    convertToBase,
    convertFromBase,
  };
}
