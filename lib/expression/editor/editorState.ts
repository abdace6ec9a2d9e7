export type EditorState = {
  /** In the syntax of tokenizeExpression, whatever the number format setting is. */
  expression: string;
  /**
   * An index into `expression`: on a token boundary or inside a number. Inside a value token, its
   * offset from the token's start counts the characters of the rounded number that is displayed.
   */
  cursor: number;
  /** The expression whose result `expression` is. Null after any edit or cursor move. */
  evaluatedExpression: string | null;
  /** Why the last action was refused, in the user's words. */
  errorMessage: string | null;
};

export function createEditorState(expression = '', cursor = expression.length): EditorState {
  return { expression, cursor, evaluatedExpression: null, errorMessage: null };
}

export type EditorTransition = {
  state: EditorState;
  /** The calculation that the action completed, for the caller to save in the history. */
  calculation?: { expression: string; result: string };
};
