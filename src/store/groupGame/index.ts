export * from './groupGameSelectors';
export {
  completeRound,
  confirmChoice,
  discardGame,
  setPlayerNames,
  startGame,
} from './groupGameSlice';
export * from './groupGameThunks';
