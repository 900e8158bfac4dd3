/** The rule read word for word, one half-hour at a time, sharing no code with the product. */

const PADDING = 8;

function runsOf(line) {
  const runs = [];
  line.forEach((on, at) => {
    if (on && line[at - 1]) runs.at(-1).push(at);
    else if (on) runs.push([at]);
  });
  return runs;
}
const longestFirst = (runs) => runs.map((run) => run.length / 2).sort((a, b) => b - a);
const sum = (hours) => hours.reduce((total, each) => total + each, 0);

/** `grids` are consecutive days, null where unrecorded. `windows` lists every failing look back. */
export function bruteForce(grids, splitRule) {
  const padded = [...Array(PADDING).fill(null), ...grids, null];
  const free = padded.flatMap((grid) => grid ?? Array(48).fill(true));
  const rest = free.map((on, at) => on && Boolean(free[at - 1] || free[at + 1]));
  const blocks = runsOf(padded.flatMap((grid) => grid ?? Array(48).fill(false)));

  return grids.map((grid, index) => {
    if (!grid) return null;
    const midnight = (index + PADDING) * 48;
    const windows = [];
    const inDay = [];
    const inWeek = [];

    for (let end = 1; end <= 48; end++) {
      if (grid[end - 1]) continue;
      const back = (hours) => rest.slice(midnight + end - hours * 2, midnight + end);
      const fail = (code, hours) => windows.push({ code, hours, end });
      const pieces = longestFirst(runsOf(back(24)));
      const twoLongest = sum(pieces.slice(0, 2));
      const week = back(168).filter(Boolean).length / 2;
      inDay.push(sum(pieces));
      inWeek.push(week);
      if (sum(pieces) < 10) fail('MIN_10H_IN_24H', sum(pieces));
      else if (twoLongest < 10) fail('MAX_2_PERIODS', twoLongest);
      if (!pieces.some((hours) => hours >= 6)) fail('MIN_6H_PERIOD', pieces[0] ?? 0);
      if (week < 77) fail('MIN_77H_IN_7D', week);
      if (!back(14.5).includes(true)) {
        const cell = midnight + end - 1;
        fail('MAX_14H_GAP', (cell - rest.lastIndexOf(true, cell)) / 2);
      }
    }

    const touching = blocks.filter((run) => run.some((at) => at >= midnight && at < midnight + 48));
    const holds = (at) => touching.some((run) => run.includes(at));
    const oneNight = grid[0] && grid[47] && (holds(midnight - 1) || holds(midnight + 48));
    const split =
      (touching.length >= 3 && sum(longestFirst(touching).slice(0, 2)) < 10) ||
      (splitRule === 'strict' && touching.length - Number(oneNight) >= 3);

    const codes = [...windows.map(({ code }) => code), ...(split ? ['MAX_2_PERIODS'] : [])];
    return {
      breaches: [...new Set(codes)].sort(),
      windows,
      split,
      restHours: rest.slice(midnight, midnight + 48).filter(Boolean).length / 2,
      lowestIn24h: inDay.length ? Math.min(...inDay) : null,
      lowestIn7d: inWeek.length ? Math.min(...inWeek) : null,
    };
  });
}
