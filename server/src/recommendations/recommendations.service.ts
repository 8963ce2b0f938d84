import { Injectable } from '@nestjs/common';
import { UserNotFoundError } from '../errors/api-error.js';
import { RecommendationsRepository } from './recommendations.repository.js';
import {
  rankRecommendations,
  selectTargetPoles,
  type Recommendation,
} from './recommendations.rules.js';

@Injectable()
export class RecommendationsService {
  constructor(private readonly repository: RecommendationsRepository) {}

  async listRecommendations(userId: string): Promise<Recommendation[]> {
    const answerTotals = await this.repository.findAnswerTotals(userId);
    if (!answerTotals) throw new UserNotFoundError();

    const targetPoles = selectTargetPoles(answerTotals);
    const [firstPole, secondPole] = targetPoles;
    if (!firstPole) return [];
    const tags = await this.repository.findCandidateTags(userId, firstPole, secondPole);
    return rankRecommendations(userId, targetPoles, tags);
  }
}
