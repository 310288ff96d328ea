import { existsSync } from 'node:fs';
import { once } from 'es-toolkit';
import { dependencies } from '../../package.json';
import { assertEmpty, runReactNativeCli } from './project';

interface LinkedLibrary {
  name: string;
  root: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

export const listLinkedLibraries = once(async (): Promise<LinkedLibrary[]> => {
  const config = JSON.parse(await runReactNativeCli(['config']));
  return Object.values(config.dependencies);
});

export async function checkAutolinking(): Promise<void> {
  const linkedNames = (await listLinkedLibraries()).map(({ name }) => name);
  assertEmpty(
    Object.keys(dependencies)
      .filter(name => existsSync(`node_modules/${name}/android`))
      .filter(name => !linkedNames.includes(name)),
    'Native libraries that autolinking does not find',
  );
}
