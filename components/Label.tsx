import { StyleSheet } from 'react-native';

import { uppercaseWords } from '@/lib/text/uppercaseWords';

import { AppText, type AppTextProps } from './AppText';

/** An uppercase label that keeps the case of symbols, so that side a is not shown as side A. */
export function Label({ children, style, ...textProps }: AppTextProps & { children: string }) {
  const text = uppercaseWords(children);
  const hasLowercaseSymbol = text !== children.toUpperCase();
  return (
    <AppText
      variant="label"
      color="secondaryText"
      style={[hasLowercaseSymbol && styles.mixedCase, style]}
      {...textProps}
    >
      {hasLowercaseSymbol ? text : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  mixedCase: { textTransform: 'none' },
});
