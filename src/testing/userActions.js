// Each action waits for its control, so it can follow a navigation or the closing of a sheet.
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressTab(name) {
  return pressControl('tab', name);
}

export function pressCheckbox(name) {
  return pressControl('checkbox', name);
}

async function pressAndWaitForDismissal(role, name) {
  const modal = await screen.findByTestId('modal');
  await pressControl(role, name);
  await waitFor(() => expect(screen.queryByTestId('modal') === modal).toBe(false), {interval: 10});
}

/** Presses a button that closes the open sheet, and waits until its action has run. */
export function pressSheetButton(name) {
  return pressAndWaitForDismissal('button', name);
}

/** Picks an option of the open OptionSheet or dropdown. */
export function chooseOption(name) {
  return pressAndWaitForDismissal('radio', name);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Delivers the second tap before React has rendered the first, as happens while the JavaScript thread is busy. */
export async function pressButtonTwice(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function chooseHeaderMenuItem(name) {
  await pressButton('More actions');
  await pressSheetButton(name);
}

export async function pickDate(date) {
  fireEvent(await screen.findByTestId('date-picker'), 'dateChange', date);
}

export async function findSlider(facetName) {
  return within(await screen.findByRole('adjustable', {name: facetName})).getByTestId('rating-slider');
}

export async function dragSlider(facetName, value) {
  const slider = await findSlider(facetName);
  fireEvent(slider, 'slidingStart');
  fireEvent(slider, 'valueChange', value);
  await act(async () => fireEvent(slider, 'slidingComplete', value));
}
