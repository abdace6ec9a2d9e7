import type { ComponentProps } from 'react';

import { Touchable } from './Touchable';

type RadioTouchableProps = ComponentProps<typeof Touchable> & { isSelected: boolean };

/** The touch target of one option of a single choice. */
export function RadioTouchable({ isSelected, ...touchableProps }: RadioTouchableProps) {
  return <Touchable {...touchableProps} role="radio" aria-checked={isSelected} />;
}
