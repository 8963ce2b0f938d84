import type { groupGame as english } from '../en/groupGame';
import type { RussianMessages } from '../types';

export const groupGame: RussianMessages<typeof english> = {};
