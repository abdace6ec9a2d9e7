import { setStringAsync } from 'expo-clipboard';

import { createClipboardFormatter, type NumberFormatter } from '@/lib/number/numberFormatter';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { selectDisplayOptions } from '@/store/settingsSlice';

/** Receives the clipboard formatter, whose numbers paste into a spreadsheet. */
export type CopyTextBuilder = (formatter: NumberFormatter) => string;

/** Returns a function that writes text to the clipboard and tells the user whether it succeeded. */
export function useCopyText() {
  const dispatch = useAppDispatch();
  const displayOptions = useAppSelector(selectDisplayOptions);

  return async function copyText(buildText: CopyTextBuilder): Promise<void> {
    const text = buildText(createClipboardFormatter(displayOptions));
    const isCopied = await setStringAsync(text).catch(() => false);
    dispatch(showMessage({ text: isCopied ? 'Copied' : "Couldn't copy to the clipboard" }));
  };
}
