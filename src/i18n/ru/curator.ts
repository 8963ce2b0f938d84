import type { curator as english } from '../en/curator';
import type { RussianMessages } from '../types';

export const curator: RussianMessages<typeof english> = {};
