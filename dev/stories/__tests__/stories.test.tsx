import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/device/fakeServices';
import { advanceTime } from '@dev/testing/renderApp';

import { listModuleStories, StoryFrame } from '../StoryFrame';

const sourcePaths: string[] = require('node:fs').readdirSync('src', { recursive: true });
const stories = sourcePaths
  .filter(path => path.endsWith('.stories.tsx'))
  .flatMap(path => listModuleStories(require(`../../../src/${path}`)));

const consoleError = jest.spyOn(console, 'error');

/** Such a string renders in a browser but is an error on a phone. */
function listStringsOutsideText(): unknown[] {
  return screen.root
    .findAll(node => typeof node.type === 'string' && String(node.type) !== 'Text')
    .flatMap(node => node.children.filter(child => typeof child === 'string'));
}

afterEach(() => consoleError.mockClear());

it.each(stories.map(story => [story.id, story] as const))('renders %s without errors', async (_, story) => {
  render(<StoryFrame story={story} services={createFakeServices()} />);
  await advanceTime(0);
  await advanceTime(500);

  expect(screen.getAllByText(/\S/, { includeHiddenElements: true }).length).toBeGreaterThan(0);
  expect(listStringsOutsideText()).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
