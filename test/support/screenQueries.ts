import { screen } from '@testing-library/react-native';

function getLabels(elements) {
  return elements.map((element) => element.props.accessibilityLabel);
}

export function getCardTitles() {
  return getLabels(screen.queryAllByHintText(/^(Note|Folder)\./));
}

export function getCheckboxLabels() {
  return getLabels(screen.queryAllByRole('checkbox'));
}

export function isLockScreenShown() {
  return screen.queryByText('Fernfold is locked') !== null;
}

export function countHostElements(type) {
  return screen.root.findAll((element) => element.type === type).length;
}
