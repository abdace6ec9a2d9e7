import type { ReactNode } from 'react';

export type ResultItem = {
  label: string;
  value: string;
  /** Shown after `value` and not copied, so a unit that the app chose belongs in `value`. */
  unit?: string;
  /** Copied in place of `value`. */
  copyText?: string;
};

/** The blocks of a result, in the order in which they are shown. Its numbers are already formatted. */
export type ToolResult = {
  primary: ResultItem;
  /** Drawn in the result panel in place of the text of `primary`, which is still announced and copied. */
  primaryContent?: ReactNode;
  /** A short line under the primary value. */
  caption?: string;
  /** Up to three values inside the result panel. */
  tiles?: ResultItem[];
  notes?: string[];
  details?: ResultItem[];
  /** Cards with a chart, diagram or table. */
  content?: ReactNode;
  /** One formula per line. */
  formula: string;
  /** The working, with the user's numbers. */
  steps?: string[];
  /** The method, its conventions and its source. */
  explanation?: string;
};

/** Copies the item that `selectItem` picks from the result. */
export type CopyItem = (selectItem: (result: ToolResult) => ResultItem | undefined) => void;

export function getItemText({ value, unit }: ResultItem): string {
  return unit ? `${value} ${unit}` : value;
}

export function getItemDescription(item: ResultItem): string {
  return `${item.label}: ${getItemText(item)}`;
}
