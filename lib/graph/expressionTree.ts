import type { ExpressionNode } from '@/lib/expression/parseExpression';
import type { Decimal } from '@/lib/number/decimal';

function getChildNodes(node: ExpressionNode): ExpressionNode[] {
  if (node.kind === 'binary') return [node.left, node.right];
  if (node.kind === 'function') return [node.argument];
  return 'operand' in node ? [node.operand] : [];
}

export function hasVariable(node: ExpressionNode): boolean {
  return node.kind === 'variable' || getChildNodes(node).some(hasVariable);
}

/** Whether the variable occurs in the argument of sin, cos or tan. */
export function hasVariableAngle(node: ExpressionNode): boolean {
  const takesAngle = node.kind === 'function' && ['sin', 'cos', 'tan'].includes(node.name);
  return takesAngle ? hasVariable(node) : getChildNodes(node).some(hasVariableAngle);
}

/** Returns the divisors in which the variable occurs. */
export function listVariableDivisors(node: ExpressionNode): ExpressionNode[] {
  const nestedDivisors = getChildNodes(node).flatMap(listVariableDivisors);
  const isQuotient = node.kind === 'binary' && node.operator === '÷';
  return isQuotient && hasVariable(node.right) ? [node.right, ...nestedDivisors] : nestedDivisors;
}

export function substituteVariable(node: ExpressionNode, value: Decimal): ExpressionNode {
  switch (node.kind) {
    case 'number':
      return node;
    case 'variable':
      return { kind: 'number', value };
    case 'function':
      return { ...node, argument: substituteVariable(node.argument, value) };
    case 'binary':
      return {
        ...node,
        left: substituteVariable(node.left, value),
        right: substituteVariable(node.right, value),
      };
    default:
      return { ...node, operand: substituteVariable(node.operand, value) };
  }
}
