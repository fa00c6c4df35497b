// The best few ways through a token's lattice.

/** A part outweighs any difference in frequency. */
export const FEWEST_PARTS = 1e5;
export const LIKELIEST = 0;

const END = [{ edge: null, rest: null, value: 0 }];

function addPath(paths, path, limit) {
  let index = paths.length;
  while (index > 0 && paths[index - 1].value < path.value) index--;
  paths.splice(index, 0, path);
  if (paths.length > limit) paths.pop();
}

function extend(paths, edge, rests, partCost, limit) {
  const gain = edge.score - edge.parts * partCost;
  for (const rest of rests) {
    const value = gain + rest.value;
    if (paths.length === limit && value <= paths[limit - 1].value) return;
    addPath(paths, { edge, rest, value }, limit);
  }
}

function edgesOf(path) {
  const edges = [];
  for (let link = path; link.edge; link = link.rest) edges.push(link.edge);
  return edges;
}

/** Up to `limit` paths, as lists of edges, by their summed score less `partCost` for each part. */
export function bestPaths(states, partCost, limit) {
  const whole = [];
  for (let index = states.length - 1; index >= 0; index--) {
    const state = states[index];
    state.paths = state.openingCost === null ? [] : whole;
    for (const edge of state.edges) {
      extend(state.paths, edge, edge.to ? edge.to.paths : END, partCost, limit);
    }
  }
  return whole.map(edgesOf);
}
