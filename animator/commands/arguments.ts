import { ASSETS } from '../motion/library';

/** The assets that some names mean, in their order. A name is an asset, an id, a motion's file or an asset's start. */
export function assetsNamed(names: readonly string[], known: readonly string[] = ASSETS) {
  const assets = names.flatMap((typed) => {
    const name = typed.toLowerCase().replace(/^.*motions\/|\.ts$|,$/g, '');
    const exact = known.filter((asset) => asset === name || asset.endsWith(`/${name}`));
    const found = exact.length ? exact : known.filter((asset) => asset.startsWith(name));
    if (!found.length) throw new Error(`Nothing in the catalogue is called "${typed}".`);
    return found;
  });
  return [...new Set(assets)];
}

/** Runs a command, which tells whether all went well. A mistake in its arguments is printed without a stack. */
export async function run(command: () => Promise<boolean>) {
  const succeeded = await command().catch((error: Error) => console.error(error.message));
  process.exitCode = succeeded ? 0 : 1;
}
