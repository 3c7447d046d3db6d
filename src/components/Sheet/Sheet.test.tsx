import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  actAndFlush,
  advanceTimers,
  renderApp,
  renderComponent,
} from '../../../test/renderApp';
import { Button } from '../Button/Button';
import { Sheet } from './Sheet';

function SiblingSheets() {
  const [visibleTitle, setVisibleTitle] = useState('First');
  return ['First', 'Second'].map(title => (
    <Sheet
      key={title}
      title={title}
      isVisible={visibleTitle === title}
      onClose={() => setVisibleTitle('')}
    >
      <Button label="Next" onPress={() => setVisibleTitle('Second')} />
    </Sheet>
  ));
}

const listMountedTitles = () =>
  screen
    .queryAllByText(/First|Second/, { includeHiddenElements: true })
    .map(title => title.props.children);

it('unmounts after the exit animation when Close is pressed', async () => {
  await renderComponent(<SiblingSheets />);

  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await advanceTimers();

  expect(listMountedTitles()).toEqual([]);
});

it('does not mount a sheet while its sibling is closing', async () => {
  await renderComponent(<SiblingSheets />);

  await fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(listMountedTitles()).toEqual(['First']);
});

it('mounts a sheet once its sibling has closed', async () => {
  await renderComponent(<SiblingSheets />);

  await fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  await advanceTimers();

  expect(listMountedTitles()).toEqual(['Second']);
});

it('closes when a link opens another screen', async () => {
  const { services } = await renderApp({ path: 'projects' });
  await fireEvent.press(screen.getByRole('button', { name: 'New project' }));
  const createButton = screen.getByRole('button', { name: 'Create' });

  await actAndFlush(() => services.openUrl('sunup://search'));
  await advanceTimers();

  expect(createButton).not.toBeOnTheScreen();
});
