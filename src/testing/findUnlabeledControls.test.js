import {render} from '@testing-library/react-native';
import {Pressable, Text, TextInput} from 'react-native';
import {findUnlabeledControls} from './findUnlabeledControls';

it.each([
  ['a Pressable with no role', <Pressable aria-label="Save" onPress={jest.fn()} />],
  ['a Pressable with no label', <Pressable role="button" onPress={jest.fn()} />],
  ['a pressable Text', <Text onPress={jest.fn()}>Save</Text>],
  ['a TextInput with no label', <TextInput />],
])('finds %s', (_description, control) => {
  render(control);
  expect(findUnlabeledControls()).toHaveLength(1);
});
