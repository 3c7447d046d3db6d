import { LinkQueue } from './LinkQueue';

it.each([
  ['sunup://inbox?capture=1', [['inbox?capture=1']]],
  ['https://app.sunup.example/invite/abc', [['invite/abc']]],
  ['com.googleusercontent.apps.1:/oauth2callback', []],
])('maps the URL %s to the listener calls %j', (url, expectedCalls) => {
  const links = new LinkQueue();
  const listener = jest.fn();
  links.subscribe(listener);

  links.openUrl(url);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

it('delivers only the latest of the paths opened before subscription', () => {
  const links = new LinkQueue();
  const listener = jest.fn();
  links.openPath('inbox');
  links.openPath('today');

  links.subscribe(listener);

  expect(listener.mock.calls).toEqual([['today']]);
});

it('does not deliver a path again to a later subscriber', () => {
  const links = new LinkQueue();
  const laterListener = jest.fn();
  links.openPath('today');
  links.subscribe(jest.fn())();

  links.subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});
