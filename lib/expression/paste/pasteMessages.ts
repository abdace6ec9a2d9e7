/** `subject` is the user's name for the text that was refused. */
export function createSyntaxMessages(subject: string) {
  return {
    tooLong: `The ${subject} is too long to paste`,
    noNumber: `The ${subject} has no number`,
    separateNumbers: `The ${subject} has two separate numbers`,
    invalidNumber: `The ${subject} has digits that do not form one number`,
    logarithmBase: 'log has base 10. For another base, use log(number)÷log(base)',
    describeUnknownFunction: (name: string) => `Unknown function: ${name}`,
    describeUnexpectedText: (text: string) => `Cannot use the “${text}” in the ${subject}`,
    describeAmbiguousArgument: (name: string) =>
      `Add parentheses to show what “${name}” applies to`,
  };
}

export type SyntaxMessages = ReturnType<typeof createSyntaxMessages>;

export const PASTE_MESSAGES = createSyntaxMessages('copied text');
