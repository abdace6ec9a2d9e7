import { CalculationError } from '@/lib/CalculationError';
import { addWithoutResidue, Decimal, subtractWithoutResidue } from '@/lib/number/decimal';

import type { AngleUnit } from './angleUnit';
import { FUNCTIONS } from './functions';
import { calculateFactorial, calculatePower, calculateQuotient } from './operations/arithmetic';
import { enforceRange } from './operations/range';
import type { BinaryNode, BinaryOperator, ExpressionNode } from './parseExpression';
import { getCachedResult } from './resultCache';

const ONE_PERCENT = new Decimal('0.01');

function calculateCachedPower(base: Decimal, exponent: Decimal): Decimal {
  // An integer power takes about as long as building its cache key.
  if (exponent.isInteger()) return calculatePower(base, exponent);
  return getCachedResult(`${base}^${exponent}`, () => calculatePower(base, exponent));
}

const BINARY_OPERATIONS: Record<BinaryOperator, (left: Decimal, right: Decimal) => Decimal> = {
  '+': addWithoutResidue,
  '-': subtractWithoutResidue,
  '×': (left, right) => left.times(right),
  '÷': calculateQuotient,
  '^': calculateCachedPower,
};

/** Whether `node` has the form `a+b%` or `a-b%`, which takes b percent of a. */
export function isPercentOfLeft({ operator, right }: BinaryNode): boolean {
  return right.kind === 'percent' && (operator === '+' || operator === '-');
}

function evaluateBinaryNode(node: BinaryNode, angleUnit: AngleUnit): Decimal {
  const { operator, left, right } = node;
  const leftValue = evaluateTree(left, angleUnit);
  const rightValue = evaluateTree(right, angleUnit);
  const operand = isPercentOfLeft(node) ? leftValue.times(rightValue) : rightValue;
  return BINARY_OPERATIONS[operator](leftValue, operand);
}

function evaluateNode(node: ExpressionNode, angleUnit: AngleUnit): Decimal {
  switch (node.kind) {
    case 'number':
      // The functions of decimal.js slow down with each digit of an overlong literal.
      return node.value.precision() > Decimal.precision
        ? node.value.toSignificantDigits()
        : node.value;
    case 'variable':
      // A variable has no value until the caller substitutes a number node for it.
      throw new CalculationError('invalid-input');
    case 'group':
      return evaluateTree(node.operand, angleUnit);
    case 'negation':
      return evaluateTree(node.operand, angleUnit).negated();
    case 'percent':
      return evaluateTree(node.operand, angleUnit).times(ONE_PERCENT);
    case 'factorial': {
      const operand = evaluateTree(node.operand, angleUnit);
      return getCachedResult(`${operand}!`, () => calculateFactorial(operand));
    }
    case 'function': {
      const argument = evaluateTree(node.argument, angleUnit);
      const key = `${node.name}(${argument},${angleUnit})`;
      return getCachedResult(key, () => FUNCTIONS[node.name](argument, angleUnit));
    }
    case 'binary':
      return evaluateBinaryNode(node, angleUnit);
  }
}

/** Returns the value of `tree` with its guard digits, or throws a CalculationError. */
export function evaluateTree(tree: ExpressionNode, angleUnit: AngleUnit): Decimal {
  return enforceRange(evaluateNode(tree, angleUnit));
}
