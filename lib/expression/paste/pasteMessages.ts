export const PASTE_MESSAGES = {
  tooLong: 'The copied text is too long to paste',
  noNumber: 'The copied text has no number',
  separateNumbers: 'The copied text has two separate numbers',
  invalidNumber: 'The copied text has digits that do not form one number',
  describeUnknownFunction: (name: string) => `Unknown function: ${name}`,
  describeUnexpectedText: (text: string) => `Cannot use the “${text}” in the copied text`,
  describeAmbiguousArgument: (name: string) => `Add parentheses to show what “${name}” applies to`,
};
