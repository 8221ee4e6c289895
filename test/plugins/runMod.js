/** Runs the mod that a config plugin registered on `config`, and returns its `modResults`. */
export async function runMod(config, platform, modName, { modResults, platformProjectRoot }) {
  const modRequest = { platform, modName, platformProjectRoot };
  const result = await config.mods[platform][modName]({ ...config, modRequest, modResults });
  return result.modResults;
}
