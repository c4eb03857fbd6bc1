import { readdirSync } from 'node:fs';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';

const ANNOTATION_TYPE = 'navigators';

/**
 * The navigators from the root to the focused screen. It runs in the page, and reads the
 * navigation container from React's fibers, since no route name reaches the DOM.
 */
function listFocusedNavigators() {
  const rootElement = document.getElementById('phone');
  const [, rootFiber] = Object.entries(rootElement).find(([key]) =>
    key.startsWith('__reactContainer$'),
  );
  const findRootState = fiber =>
    fiber &&
    (fiber.memoizedProps?.value?.getRootState?.() ??
      findRootState(fiber.child) ??
      findRootState(fiber.sibling));

  const navigators = [];
  let state = findRootState(rootFiber.stateNode.current);
  while (state) {
    const route = state.routes[state.index];
    navigators.push({ routeNames: state.routeNames, focusedName: route.name });
    state = route.state;
  }
  return navigators;
}

/** Records, for the reporter, the routes that `page` has registered and the one that it shows. */
export async function annotateRoutes(page, testInfo) {
  testInfo.annotations.push({
    type: ANNOTATION_TYPE,
    description: JSON.stringify(await page.evaluate(listFocusedNavigators)),
  });
}

/** Fails a run of every `.screens.ts` file if a registered route has no capture. */
export default class RouteCoverageReporter {
  onBegin(_config, suite) {
    this.tests = suite.allTests();
  }

  onEnd({ status }) {
    if (status !== 'passed') return;
    const omittedFileNames = difference(
      readdirSync(__dirname).filter(name => name.endsWith('.screens.ts')),
      this.tests.map(test => path.basename(test.location.file)),
    );
    if (omittedFileNames.length > 0) return;

    const navigators = this.tests
      .flatMap(test => test.annotations)
      .filter(({ type }) => type === ANNOTATION_TYPE)
      .flatMap(({ description }) => JSON.parse(description));
    const uncapturedNames = difference(
      uniq(navigators.flatMap(({ routeNames }) => routeNames)),
      navigators.map(({ focusedName }) => focusedName),
    );
    if (uncapturedNames.length === 0) return;
    console.error(`Routes without a capture: ${uncapturedNames.join(', ')}`);
    return { status: 'failed' };
  }
}
