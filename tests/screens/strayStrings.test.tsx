import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { strayStrings } from './strayStrings';

test('a string outside <Text> is found, also when it is a space or a count of zero', () => {
  const tree = render(
    <View>
      <Text>Fine</Text> <View>{[].length && <Text>Some</Text>}</View>
    </View>,
  ).toJSON();
  expect(strayStrings(tree)).toEqual(['" " in View', '"0" in View']);
});
