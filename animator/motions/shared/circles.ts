const EIGHTHS = [0, 1, 2, 3, 4, 5, 6, 7, 8].map((eighth) => ({
  name: `${eighth * 45}° round`,
  cos: Math.cos((eighth * Math.PI) / 4),
  sin: Math.sin((eighth * Math.PI) / 4),
}));

/** Eight points for the keys of a `cycle` that never stops. */
export const endlessCircle = EIGHTHS.slice(0, -1).map((point) => ({ ...point, through: true }));

/** Points for the keys of an arc that stops at both ends. Eight eighths are a whole circle. */
export const arcOf = (eighths: number) =>
  EIGHTHS.slice(0, eighths + 1).map((point, i) => ({ ...point, through: i > 0 && i < eighths }));
