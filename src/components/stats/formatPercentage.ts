/** The user's own option holds at least their vote, so it never reads as 0% of all voters. */
export function formatOverallPercentage(percentage: number, isChosen: boolean): string {
  return isChosen && percentage === 0 ? '<1%' : `${percentage}%`;
}
