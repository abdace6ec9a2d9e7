import type { AngleUnit } from '@/lib/expression/angleUnit';
import { evaluateTree } from '@/lib/expression/evaluateTree';
import type { ExpressionNode } from '@/lib/expression/parseExpression';
import { catchInputError } from '@/lib/InputError';
import { Decimal, type DecimalValue, dropGuardDigits } from '@/lib/number/decimal';

import { compileFunction } from './compileFunction';
import { listVariableDivisors, substituteVariable } from './expressionTree';
import type { FloatFunction } from './floatOperations';

export type GraphFunction = {
  /** Fast enough for sampling. Returns NaN where the function has no value. */
  evaluateFloat: FloatFunction;
  /** Returns the calculator's result, or null where the function has no value. */
  evaluateDecimal: (x: DecimalValue) => Decimal | null;
  /** The function has no value where one of these is 0. */
  divisors: FloatFunction[];
};

export function createGraphFunction(tree: ExpressionNode, angleUnit: AngleUnit): GraphFunction {
  return {
    evaluateFloat: compileFunction(tree, angleUnit),
    evaluateDecimal(x) {
      const constantTree = substituteVariable(tree, new Decimal(x));
      const { value } = catchInputError(() => evaluateTree(constantTree, angleUnit));
      return value ? dropGuardDigits(value) : null;
    },
    divisors: listVariableDivisors(tree).map((divisor) => compileFunction(divisor, angleUnit)),
  };
}
