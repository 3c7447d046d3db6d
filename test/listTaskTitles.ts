import { screen } from '@testing-library/react-native';

/** Returns the titles of the visible tasks that have a checkbox, in screen order. */
export function listTaskTitles(): string[] {
  return screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);
}
