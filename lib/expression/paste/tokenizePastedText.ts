import type { PastedToken } from './pastedToken';
import { PASTE_MESSAGES, type SyntaxMessages } from './pasteMessages';
import { TOKEN_RULES, type TokenRule } from './tokenRules';

function readFirstToken(
  text: string,
  rules: readonly TokenRule[],
  messages: SyntaxMessages,
): Omit<PastedToken, 'hasLeadingSpace'> {
  for (const { kind, pattern, convertSource } of rules) {
    const source = pattern.exec(text)?.[0];
    if (source === undefined) continue;
    const convertedText = convertSource(source, messages);
    if (convertedText !== null) return { kind, source, text: convertedText };
  }
  return { kind: 'word', source: text[0], text: text[0] };
}

/** `text` has normalized characters and is in the dot format. */
export function tokenizePastedText(
  text: string,
  rules = TOKEN_RULES,
  messages = PASTE_MESSAGES,
): PastedToken[] {
  const tokens: PastedToken[] = [];
  let index = 0;
  while (index < text.length) {
    if (text[index] === ' ') {
      index += 1;
    } else {
      const token = readFirstToken(text.slice(index), rules, messages);
      tokens.push({ ...token, hasLeadingSpace: text[index - 1] === ' ' });
      index += token.source.length;
    }
  }
  return tokens;
}
