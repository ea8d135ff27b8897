import { globSync, readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

test('every route of the navigator has a screenshot scene', () => {
  const routeNames = readFileSync('src/app/navigation/routes.ts', 'utf8').match(
    /(?<=^ {2})[A-Z]\w+(?=:)/gm,
  );
  const sceneSource = globSync('e2e/screenshots/*.scenes.ts')
    .map(file => readFileSync(file, 'utf8'))
    .join('');

  const routesWithoutScene = routeNames.filter(name => !sceneSource.includes(`'${name}'`));

  // `Tabs` only contains the tab routes.
  expect(routesWithoutScene).toEqual(['Tabs']);
});
