import type { IconName } from '@/lib/catalog/tool';

export type Option<Value extends string = string> = {
  value: Value;
  label: string;
  /** A second line in a picker. Its search reads it too. */
  description?: string;
  /** Further text that a picker's search matches. */
  keywords?: readonly string[];
  /** Drawn by a chip. */
  icon?: IconName;
};

/** The props that all single-choice controls share. */
export type SelectionProps<Value extends string> = {
  /** The name of the choice, such as "Theme". */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};
