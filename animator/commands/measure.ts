// npm run measure -- <ids>: each key's solved angles and positions, and the faults on every frame. Needs no browser.
import { parseArgs } from 'node:util';
import { check } from '../checks/check';
import { loadFigure } from '../figure/load';
import { hasMotion, loadMovement } from '../motion/library';
import { perform } from '../motion/perform';
import { describePose } from '../motion/describe-pose';
import { assetsNamed } from './arguments';

const { positionals, values } = parseArgs({ allowPositionals: true, options: { faults: { type: 'boolean' } } });
const figure = await loadFigure('clip');
const chosen = assetsNamed(positionals).filter(hasMotion);
for (const asset of chosen) {
  try {
    const performance = perform(await loadMovement(asset), figure);
    const faults = check(performance, { every: 1 });
    console.log(`${asset}: ${faults.length ? `${faults.length} faults` : 'no faults'}`);
    for (const fault of faults) console.log(`  ! ${fault}`);
    if (!values.faults)
      for (const { name, body } of performance.keys) console.log(`  "${name}": ${describePose(body)}`);
    if (faults.length) process.exitCode = 1;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
