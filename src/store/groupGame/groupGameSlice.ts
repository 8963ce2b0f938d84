import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { Dilemma, Title } from '../../domain/catalog';
import { normalizePlayerName } from '../../domain/groupGame';
import { dilemmaSchema, titleSchema } from '../../services/catalog/catalogSchemas';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage/documentStorage';
import { accountCleared } from '../account/accountSlice';

const gameSchema = v.object({
  title: titleSchema,
  playerNames: v.array(v.string()),
  rounds: v.array(v.object({ dilemma: dilemmaSchema, optionIds: v.array(v.string()) })),
  roundIndex: v.number(),
  savedPlayerIndex: v.nullable(v.number()),
});

export const groupGameDocument = {
  key: `${ACCOUNT_KEY_PREFIX}groupGame`,
  version: 1,
  schema: v.object({ playerNames: v.array(v.string()), game: v.nullable(gameSchema) }),
};

type State = v.InferOutput<typeof groupGameDocument.schema>;

const initialState: State = { playerNames: ['', ''], game: null };

interface PlayerChoice {
  roundIndex: number;
  playerIndex: number;
  optionId: string;
}

export const groupGameSlice = createSlice({
  name: 'groupGame',
  initialState,
  reducers: {
    groupGameRestored: (_state, { payload }: PayloadAction<State>) => payload,
    /** Sets the players of the next game. The current game keeps its own. */
    setPlayerNames(state, { payload }: PayloadAction<string[]>) {
      state.playerNames = payload.map(normalizePlayerName);
    },
    startGame(state, { payload }: PayloadAction<{ title: Title; dilemmas: Dilemma[] }>) {
      state.game = {
        title: payload.title,
        playerNames: state.playerNames,
        rounds: payload.dilemmas.map((dilemma) => ({ dilemma, optionIds: [] })),
        roundIndex: 0,
        savedPlayerIndex: null,
      };
    },
    /** Ignores a choice that is out of turn, so a repeated action cannot act for the next player. */
    confirmChoice({ game }, { payload }: PayloadAction<PlayerChoice>) {
      const optionIds = game?.rounds[payload.roundIndex]?.optionIds;
      if (optionIds?.length === payload.playerIndex) optionIds.push(payload.optionId);
    },
    completeRound({ game }, { payload: roundIndex }: PayloadAction<number>) {
      if (game?.roundIndex === roundIndex) game.roundIndex += 1;
    },
    discardGame(state) {
      state.game = null;
    },
    playerAnswersSaved({ game }, { payload: playerIndex }: PayloadAction<number>) {
      if (game) game.savedPlayerIndex = playerIndex;
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const {
  groupGameRestored,
  setPlayerNames,
  startGame,
  confirmChoice,
  completeRound,
  discardGame,
  playerAnswersSaved,
} = groupGameSlice.actions;
