import { formatMargin } from '../../src/domain/figures';
import { periodProblem } from '../../src/domain/period';

test.each([
  [800_000, 650_000, '18.8%'],
  [800_000, 570_000, '28.8%'],
  [800_000, 950_000, '−18.8%'],
  [1_000_000, 1_000_001, '0.0%'],
  [1, 99_999_999, '−9,999,999,800.0%'],
  [0, 5, '–'],
])('income %i and labour %i give a margin of %s', (income, labour, margin) => {
  expect(formatMargin({ jobs: 1, income, labour })).toBe(margin);
});

test.each([
  ['2027-01-14', '2027-01-14', null],
  ['2022-01-01', '2026-12-31', null],
  ['2024-02-29', '2029-02-28', null],
  ['2022-01-01', '2027-01-01', expect.stringContaining('at most 5 years')],
  ['2024-02-29', '2029-03-01', expect.stringContaining('at most 5 years')],
  ['2027-01-15', '2027-01-14', expect.stringContaining('From is later than To')],
])('the period %s to %s', (from, to, problem) => {
  expect(periodProblem({ from, to })).toEqual(problem);
});
