import { loadCases } from '../../benchmarks/extraction/loadCases';
import { METRICS, scoreCases } from '../../benchmarks/extraction/scoreCases';
import { extractCandidates } from '../../src/extraction';

// Just below today's scores. Raise a floor when its score rises.
const MIN_F1_BY_SET = {
  base: { dates: 0.99, events: 0.98, supplies: 0.99, times: 0.99 },
  varied: { dates: 0.99, events: 0.99, supplies: 0.99, times: 0.99 },
  'held-out': { dates: 0.99, events: 0.96, supplies: 0.87, times: 0.99 },
  web: { dates: 0.99, events: 0.97, supplies: 0.96, times: 0.97 },
};

describe.each(Object.entries(MIN_F1_BY_SET))('the %s corpus', (setName, minScores) => {
  const scores = scoreCases(
    loadCases(setName),
    ({ recognition, referenceDate }) =>
      extractCandidates(recognition, { referenceDate }).candidates,
  );

  test.each(METRICS)('keeps its F1 for %s', (metric) => {
    expect(scores[metric]).toBeGreaterThanOrEqual(minScores[metric]);
  });
});
