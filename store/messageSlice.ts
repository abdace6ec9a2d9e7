import { createSlice, nanoid, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

type MessageContent = { text: string; undoAction?: UnknownAction };

/** `id` distinguishes consecutive messages that have the same text. */
type Message = MessageContent & { id: string };

const initialState: { current: Message | null } = { current: null };

export const messageSlice = createSlice({
  name: 'message',
  initialState,
  reducers: {
    showMessage: {
      prepare: (content: MessageContent) => ({ payload: { ...content, id: nanoid() } }),
      reducer: (_state, action: PayloadAction<Message>) => ({ current: action.payload }),
    },
    dismissMessage: () => initialState,
  },
  selectors: {
    selectMessage: (state) => state.current,
  },
});

export const { showMessage, dismissMessage } = messageSlice.actions;
export const { selectMessage } = messageSlice.selectors;
